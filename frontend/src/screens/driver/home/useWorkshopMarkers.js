import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import ClusterMarker from '../../../components/map/ClusterMarker';
import RatingMarker from '../../../components/map/RatingMarker';
import { useTranslation } from '../../../i18n';
import { formatRating } from '../../../utils/numberFormat';
import { clusterWorkshops } from './workshopClusters';

function buildWorkshopMarker(workshop, t, navigation) {
  const { id, name, lat, lng, distanceKm, ratingAvg, ratingCount } = workshop;
  const rating = ratingCount > 0 ? formatRating(ratingAvg) : t('jobs.newWorkshop');
  return {
    id: `${id}:${rating}`,
    lat,
    lng,
    zIndex: 1,
    label: `${name}, ${rating}`,
    element: <RatingMarker rating={rating} />,
    onPress: () => navigation.navigate('WorkshopProfile', { workshopId: id, distanceKm }),
  };
}

function buildClusterMarker({ lat, lng, workshops }, t, onSelect) {
  const count = workshops.length;
  return {
    id: `cluster:${workshops[0].id}:${count}`,
    lat,
    lng,
    zIndex: 1,
    label: t('home.clusterCount', { count }),
    element: <ClusterMarker count={count} />,
    onPress: () => onSelect(workshops),
  };
}

/** Returns the markers of `workshops` at `zoomLevel`. `onSelectCluster` must be stable. */
export function useWorkshopMarkers(workshops, zoomLevel, onSelectCluster) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A new position of the driver then re-renders none of them.
  return useMemo(
    () =>
      clusterWorkshops(workshops ?? [], zoomLevel).map((cluster) =>
        cluster.workshops.length === 1
          ? buildWorkshopMarker(cluster.workshops[0], t, navigation)
          : buildClusterMarker(cluster, t, onSelectCluster),
      ),
    [workshops, zoomLevel, t, navigation, onSelectCluster],
  );
}
