import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldFrame, FormField, Notice } from '../../../../components/ui';
import { usePostcode } from '../../../../hooks/postcodeHooks';
import { useTranslation } from '../../../../i18n';
import RadiusField from './RadiusField';
import WorkshopMap from './WorkshopMap';

const PIN_MAP_SPAN_KM = 2;

/** The workshop's pin, which starts at the centre of the postcode, and the radius around it. */
export default function PositionFields({ form, hasRadius }) {
  const { t } = useTranslation();
  const [postcodeText, pin] = useWatch({ control: form.control, name: ['postcode', 'pin'] });
  const postcodeCentre = usePostcode(postcodeText).data;

  useEffect(() => {
    if (!postcodeCentre || postcodeCentre.postcode === pin?.postcode) return;
    const { postcode, city, lat, lng } = postcodeCentre;
    form.setValue('pin', { postcode, city, lat, lng });
    form.clearErrors('postcode');
  }, [form, postcodeCentre, pin]);

  if (!pin) return <Notice tone="neutral" icon="map" message={t('application.pinPlaceholder')} />;
  return (
    <>
      <FieldFrame label={t('application.pin')} hint={t('application.pinHint')}>
        <WorkshopMap
          centre={pin}
          spanKm={PIN_MAP_SPAN_KM}
          isInteractive
          recentreKey={pin.postcode}
          onPress={(position) => form.setValue('pin', { ...pin, ...position })}
        />
      </FieldFrame>
      {hasRadius && (
        <FormField as={RadiusField} control={form.control} name="radiusKm" centre={pin} />
      )}
    </>
  );
}
