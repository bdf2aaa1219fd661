import { useWatch } from 'react-hook-form';
import { ChipGroup, FormField } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { formatMinutes } from '../../../../utils/numberFormat';
import { parseWholeNumber } from '../../../../utils/numberInput';
import { CUSTOM_ETA, ETA_PRESETS_MINUTES, MAX_ETA_MINUTES } from './offerValues';

function validateEta(text) {
  const { value, error } = parseWholeNumber(text);
  return error ?? ((value >= 1 && value <= MAX_ETA_MINUTES) || 'eta_out_of_range');
}

const ETA_RULES = { validate: validateEta };

export default function EtaFields({ control }) {
  const { t } = useTranslation();
  const isCustom = useWatch({ control, name: 'etaChoice' }) === CUSTOM_ETA;
  const options = [
    ...ETA_PRESETS_MINUTES.map((value) => ({ value, label: formatMinutes(value) })),
    { value: CUSTOM_ETA, label: t('workshopJobs.offer.otherEta') },
  ];

  return (
    <>
      <FormField
        as={ChipGroup}
        control={control}
        name="etaChoice"
        label={t('workshopJobs.offer.eta')}
        options={options}
      />
      {isCustom && (
        <FormField
          control={control}
          name="etaMin"
          rules={ETA_RULES}
          label={t('workshopJobs.offer.etaMinutes')}
          inputMode="numeric"
          maxLength={3}
          enterKeyHint="done"
        />
      )}
    </>
  );
}
