import { DateField, FormField } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { getServerTimeMs } from '../../../../stores/serverClockStore';
import { countDaysUntil } from '../../../../utils/dateFormat';
import { REQUIRED_TEXT, REQUIRED_VALUE } from '../../../../utils/forms';

const ISSUE_DATE_RULES = {
  ...REQUIRED_VALUE,
  validate: (date) => countDaysUntil(date) <= 0 || 'in_future',
};
const EXPIRY_DATE_RULES = {
  validate: (date) => !date || countDaysUntil(date) >= 0 || 'certificate_expired',
};

export default function CertificateFields({ control, requirement: { kind, isExpiryRequired } }) {
  const { t } = useTranslation();
  return (
    <>
      {(kind === 'other' || kind === 'qualification') && (
        <FormField
          control={control}
          name="title"
          rules={kind === 'other' ? REQUIRED_TEXT : undefined}
          label={t('application.documentTitle')}
          hint={t('application.documentTitleHint')}
          maxLength={80}
        />
      )}
      <FormField
        as={DateField}
        control={control}
        name="issuedOn"
        rules={ISSUE_DATE_RULES}
        label={t('application.issuedOn')}
        maximumDate={new Date(getServerTimeMs())}
      />
      <FormField
        as={DateField}
        control={control}
        name="expiresOn"
        rules={{ ...EXPIRY_DATE_RULES, ...(isExpiryRequired && REQUIRED_VALUE) }}
        label={t('application.expiresOn')}
        hint={isExpiryRequired ? t('application.reminderHint') : t('application.noExpiryHint')}
        isClearable={!isExpiryRequired}
      />
    </>
  );
}
