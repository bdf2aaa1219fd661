import { useState } from 'react';
import { adapters } from '../../adapters';
import { useLatestPing } from '../../hooks/trackingHooks';
import { useTranslation } from '../../i18n';
import IconMarker from '../map/IconMarker';
import RecentreButton from '../map/RecentreButton';
import { useMapInsets } from '../ui/MapScreen';

const VEHICLE_SPAN_KM = 1.5;
const VEHICLE_MARKER = <IconMarker icon="car-sport" tone="emergency" hasHalo />;

/** The map of a `MapScreen`, with the vehicle and the mechanic's latest position. */
export default function TrackingMap({ job, mechanicIcon = 'build' }) {
  const { t } = useTranslation();
  const insets = useMapInsets();
  const latestPing = useLatestPing(job.id).data;
  const ping = job.status === 'en_route' ? latestPing : null;
  // The first position stays in view, so that the marker crosses a map that stands still.
  const [firstPing, setFirstPing] = useState(null);
  const [recentreCount, setRecentreCount] = useState(0);
  if (ping && !firstPing) setFirstPing(ping);

  function recentreMap() {
    setFirstPing(ping);
    setRecentreCount(recentreCount + 1);
  }

  function buildMarker(id, { lat, lng }, element) {
    return { id, lat, lng, element, label: t(`tracking.markers.${id}`) };
  }

  const vehicleMarker = buildMarker('vehicle', job, VEHICLE_MARKER);
  const mapProps = ping
    ? {
        fitTo: [job, ping, firstPing],
        line: [ping, job],
        markers: [
          vehicleMarker,
          {
            ...buildMarker('mechanic', ping, <IconMarker icon={mechanicIcon} hasHalo />),
            isAnimated: true,
          },
        ],
      }
    : { centre: job, spanKm: VEHICLE_SPAN_KM, markers: [vehicleMarker] };

  return (
    <>
      <adapters.MapView isInteractive insets={insets} recentreKey={recentreCount} {...mapProps} />
      <RecentreButton label={t('tracking.recentre')} onPress={recentreMap} />
    </>
  );
}
