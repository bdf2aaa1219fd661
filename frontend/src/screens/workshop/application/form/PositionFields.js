import { useWatch } from 'react-hook-form';
import { FormField, Notice } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import PinField from './PinField';
import RadiusField from './RadiusField';

/** The workshop's pin and the radius around it, once a postcode has set the pin. */
export default function PositionFields({ control, hasRadius }) {
  const { t } = useTranslation();
  const pin = useWatch({ control, name: 'pin' });

  if (!pin) return <Notice tone="neutral" icon="map" message={t('application.pinPlaceholder')} />;

  return (
    <>
      <FormField key={pin.postcode} as={PinField} control={control} name="pin" />
      {hasRadius && <FormField as={RadiusField} control={control} name="radiusKm" centre={pin} />}
    </>
  );
}
