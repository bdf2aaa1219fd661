import { FormField, ListCard, ListRow, Row, Toggle } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { buildParserRules, REQUIRED_TEXT } from '../../../utils/forms';
import { parseWholeNumber } from '../../../utils/numberInput';

const WHOLE_NUMBER_RULES = buildParserRules(parseWholeNumber);

export default function VehicleFields({ form, canBecomeDefault }) {
  const { t } = useTranslation();

  function buildFieldProps(name, nextName) {
    return {
      control: form.control,
      name,
      label: t(`vehicles.fields.${name}`),
      placeholder: t(`vehicles.examples.${name}`),
      autoCorrect: false,
      enterKeyHint: nextName ? 'next' : 'done',
      onSubmitEditing: nextName && (() => form.setFocus(nextName)),
    };
  }

  return (
    <>
      <FormField
        {...buildFieldProps('make', 'model')}
        rules={REQUIRED_TEXT}
        autoCapitalize="words"
        maxLength={40}
      />
      <FormField
        {...buildFieldProps('model', 'plate')}
        rules={REQUIRED_TEXT}
        autoCapitalize="words"
        maxLength={40}
      />
      <FormField
        {...buildFieldProps('plate', 'year')}
        rules={REQUIRED_TEXT}
        hint={t('vehicles.plateHint')}
        autoCapitalize="characters"
        isMono
      />
      <Row align="flex-start">
        <FormField
          {...buildFieldProps('year', 'mileageKm')}
          rules={WHOLE_NUMBER_RULES}
          inputMode="numeric"
          flex={2}
        />
        <FormField
          {...buildFieldProps('mileageKm')}
          rules={WHOLE_NUMBER_RULES}
          inputMode="numeric"
          suffix="km"
          flex={3}
        />
      </Row>
      {canBecomeDefault && (
        <ListCard>
          <ListRow
            title={t('vehicles.defaultVehicle')}
            subtitle={t('vehicles.defaultHint')}
            right={
              <FormField
                as={Toggle}
                control={form.control}
                name="isDefault"
                label={t('vehicles.defaultVehicle')}
              />
            }
          />
        </ListCard>
      )}
    </>
  );
}
