import { adapters } from '../../../../adapters';
import IconMarker from '../../../../components/map/IconMarker';
import { useLatestPing } from '../../../../hooks/trackingHooks';
import { useTranslation } from '../../../../i18n';
import { radius } from '../../../../theme/tokens';
import { buildVehicleMarker } from './vehicleMarker';

const MAP_SPAN_KM = 3;
const MAP_PROPS = { isInteractive: true, bottomInset: radius.sheet };
const MECHANIC_ELEMENT = <IconMarker icon="navigate" hasHalo />;

/** The vehicle, and the mechanic's position as the driver sees it. */
export default function DriveMap({ job }) {
  const { t } = useTranslation();
  const ping = useLatestPing(job.id).data;
  const vehicle = buildVehicleMarker(job);

  if (!ping) {
    return (
      <adapters.MapView {...MAP_PROPS} centre={vehicle} spanKm={MAP_SPAN_KM} markers={[vehicle]} />
    );
  }
  const mechanic = {
    id: 'mechanic',
    lat: ping.lat,
    lng: ping.lng,
    label: t('workshopJobs.drive.ownPosition'),
    element: MECHANIC_ELEMENT,
    isGliding: true,
  };
  const markers = [vehicle, mechanic];
  return <adapters.MapView {...MAP_PROPS} fitTo={markers} line={markers} markers={markers} />;
}
