import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { adapters } from '../../../adapters';
import PositionMarker from '../../../components/map/PositionMarker';
import RatingMarker from '../../../components/map/RatingMarker';
import { useMapInsets } from '../../../components/ui/MapScreen';
import { useNearbyWorkshops } from '../../../hooks/workshopHooks';
import { useTranslation } from '../../../i18n';
import { formatRating } from '../../../utils/numberFormat';

const FRAMED_WORKSHOP_COUNT = 4;
const SPAN_PER_DISTANCE = 2.5;
const MIN_SPAN_KM = 3;

/** Returns a span that shows the first few `workshops`, which are sorted by distance. */
function computeSpanKm(workshops = []) {
  const distanceKm = workshops.slice(0, FRAMED_WORKSHOP_COUNT).at(-1)?.distanceKm ?? 0;
  return Math.max(MIN_SPAN_KM, distanceKm * SPAN_PER_DISTANCE);
}

function buildWorkshopMarker(workshop, t, navigation) {
  const { id, name, lat, lng, distanceKm, ratingAvg, ratingCount } = workshop;
  const rating = ratingCount > 0 ? formatRating(ratingAvg) : t('jobs.newWorkshop');
  return {
    id: `${id}:${rating}`,
    lat,
    lng,
    label: `${name}, ${rating}`,
    element: <RatingMarker rating={rating} />,
    onPress: () => navigation.navigate('WorkshopProfile', { workshopId: id, distanceKm }),
  };
}

function WorkshopMap({ position, recentreKey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useMapInsets();
  const workshops = useNearbyWorkshops(position).data;
  // A new position then re-renders one marker, not a hundred.
  const workshopMarkers = useMemo(
    () => workshops?.map((workshop) => buildWorkshopMarker(workshop, t, navigation)) ?? [],
    [workshops, t, navigation],
  );
  const positionMarker = {
    id: 'position',
    ...position,
    label: t('location.ownPosition'),
    element: <PositionMarker />,
  };

  return (
    <adapters.MapView
      centre={position}
      spanKm={computeSpanKm(workshops)}
      markers={[positionMarker, ...workshopMarkers]}
      recentreKey={recentreKey}
      insets={insets}
      isInteractive
    />
  );
}

export default memo(WorkshopMap);
