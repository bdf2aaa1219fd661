import { BackButton, MapScreen } from '../../../components/ui';
import ApplicationDetails from './ApplicationDetails';
import PinMap from './PinMap';

/** The map of a case on its own screen, where dragging it does not compete with scrolling. */
export default function PinScreen({ route }) {
  const { application } = route.params;
  return (
    <MapScreen
      map={<PinMap application={application} isInteractive />}
      controls={<BackButton isFloating />}
    >
      <ApplicationDetails application={application} />
    </MapScreen>
  );
}
