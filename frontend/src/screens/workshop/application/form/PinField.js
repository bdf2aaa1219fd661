import { useState } from 'react';
import { FieldFrame } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import WorkshopMapCard from './WorkshopMapCard';

const MAP_SPAN_KM = 2;

/** A map on which a tap moves the workshop's pin. */
export default function PinField({ value: pin, error, onChange }) {
  const { t } = useTranslation();
  // A camera that followed the pin would reset the zoom on every tap.
  const [initialPin] = useState(pin);

  return (
    <FieldFrame label={t('application.pin')} hint={t('application.pinHint')} error={error}>
      <WorkshopMapCard
        position={pin}
        centre={initialPin}
        spanKm={MAP_SPAN_KM}
        isInteractive
        onPress={(position) => onChange({ ...pin, ...position })}
      />
    </FieldFrame>
  );
}
