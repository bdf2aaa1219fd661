import { DateField, FormField } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { buildParserRules, REQUIRED_TEXT } from '../../../utils/forms';
import { parseCents, parseWholeNumber } from '../../../utils/numberInput';

export function parseOptionalCents(text) {
  return text.trim() === '' ? { value: null } : parseCents(text);
}

export default function ServiceRecordFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name="description"
        rules={REQUIRED_TEXT}
        label={t('serviceHistory.description')}
        placeholder={t('serviceHistory.descriptionPlaceholder')}
        maxLength={200}
      />
      <FormField
        as={DateField}
        control={control}
        name="date"
        label={t('serviceHistory.date')}
        maximumDate={new Date()}
      />
      <FormField
        control={control}
        name="mileageKm"
        rules={buildParserRules(parseWholeNumber)}
        label={t('vehicles.fields.mileageKm')}
        inputMode="numeric"
        suffix="km"
      />
      <FormField
        control={control}
        name="amountCents"
        rules={buildParserRules(parseOptionalCents)}
        label={t('serviceHistory.amount')}
        inputMode="decimal"
        suffix="€"
      />
    </>
  );
}
