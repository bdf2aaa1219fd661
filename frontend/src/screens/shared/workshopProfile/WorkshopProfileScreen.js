import WorkshopProfile from './WorkshopProfile';
import WorkshopUnavailable from './WorkshopUnavailable';

const URL_SAFE_ID_PATTERN = /^[\w-]+$/;

/** `workshopId` can come from a link, so it is checked before it becomes part of a request path. */
export default function WorkshopProfileScreen({ route }) {
  const { workshopId, distanceKm = null } = route.params;

  if (!URL_SAFE_ID_PATTERN.test(workshopId)) return <WorkshopUnavailable />;
  return <WorkshopProfile workshopId={workshopId} distanceKm={distanceKm} />;
}
