import { useState } from 'react';
import { adapters } from '../../../adapters';
import IconMarker from '../../../components/map/IconMarker';
import LocationButton from '../../../components/map/LocationButton';
import { Button, ErrorNotice, FooterNote, PlaceholderScreen, Screen } from '../../../components/ui';
import { useJob } from '../../../hooks/jobHooks';
import { useUpdateRequest } from '../../../hooks/requestHooks';
import { useDevicePosition } from '../../../hooks/useDevicePosition';
import { useTranslation } from '../../../i18n';
import { showToast } from '../../../stores/toastStore';
import { isApproximatePosition } from '../../../utils/positionAccuracy';

/** Corrects the pin of a request that is not booked yet. */
export default function RequestPositionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useJob(route.params.jobId);
  const update = useUpdateRequest(route.params.jobId);
  const device = useDevicePosition();
  const [pin, setPin] = useState(null);
  const [centre, setCentre] = useState(null);
  const job = query.data;
  if (!job) return <PlaceholderScreen title={t('requests.placePin')} query={query} />;

  function pinDevicePosition() {
    // A new object recentres the map even if the position is the same.
    const position = { lat: device.position.lat, lng: device.position.lng };
    setCentre(position);
    // A saved pin counts as exact.
    if (isApproximatePosition(device.position)) showToast(t('requests.approximateTitle'), 'error');
    else setPin(position);
  }

  const { lat, lng } = pin ?? job;
  const tone = job.type === 'emergency' ? 'emergency' : 'brand';
  const element = <IconMarker icon="car-sport" tone={tone} hasHalo />;
  const footer = (
    <>
      <ErrorNotice error={update.error} />
      <FooterNote>{t('requests.positionNote')}</FooterNote>
      {device.position ? (
        <Button
          variant="secondary"
          isCompact
          icon="locate"
          label={t('requests.useCurrentPosition')}
          onPress={pinDevicePosition}
        />
      ) : (
        <LocationButton device={device} variant="secondary" />
      )}
      <Button
        label={t('requests.savePosition')}
        isDisabled={!pin}
        isBusy={update.isPending}
        onPress={() => update.mutate(pin, { onSuccess: () => navigation.goBack() })}
      />
    </>
  );

  return (
    <Screen
      title={t('requests.placePin')}
      subtitle={t('requests.placePinHint')}
      footer={footer}
      isScrollable={false}
    >
      <adapters.MapView
        centre={centre ?? job}
        recentreKey={centre}
        markers={[{ id: 'vehicle', lat, lng, label: t('location.ownPosition'), element }]}
        isInteractive
        onPress={setPin}
      />
    </Screen>
  );
}
