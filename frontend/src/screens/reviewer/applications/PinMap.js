import { adapters } from '../../../adapters';
import IconMarker from '../../../components/map/IconMarker';
import PositionMarker from '../../../components/map/PositionMarker';

/** The applicant's pin, joined by a line to the centre of their postcode. */
export default function PinMap({ application, ...mapProps }) {
  const pin = { lat: application.lat, lng: application.lng };
  const centre = { lat: application.postcodeCentre.lat, lng: application.postcodeCentre.lng };
  const markers = [
    { id: 'postcode', ...centre, label: application.postcode, element: <PositionMarker /> },
    { id: 'pin', ...pin, label: application.name, element: <IconMarker icon="construct" /> },
  ];
  return (
    <adapters.MapView fitTo={[pin, centre]} markers={markers} line={[pin, centre]} {...mapProps} />
  );
}
