import { FormField } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';

// The server normalises and checks the number. This rule names the most common mistake.
const PHONE_RULES = { validate: (text) => !/^[\s(]*[1-9]/.test(text) || 'area_code_missing' };

/** The description and phone number, which change without a review. */
export default function ContactFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name="description"
        label={t('application.description')}
        hint={t('application.descriptionHint')}
        multiline
        maxLength={1000}
      />
      <FormField
        control={control}
        name="phone"
        rules={PHONE_RULES}
        label={t('application.phone')}
        hint={t('application.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        maxLength={40}
      />
    </>
  );
}
