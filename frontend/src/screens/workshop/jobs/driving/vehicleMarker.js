import IconMarker from '../../../../components/map/IconMarker';
import { getVehicleName } from '../../../../utils/jobLabels';

const MARKER_ELEMENT = <IconMarker icon="car-sport" tone="emergency" hasHalo />;

export function buildVehicleMarker({ lat, lng, vehicle }) {
  return { id: 'vehicle', lat, lng, label: getVehicleName(vehicle), element: MARKER_ELEMENT };
}
