import { memo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { adapters } from '../../../adapters';
import { computeMapRegion } from '../../../adapters/mapRegion';
import PositionMarker from '../../../components/map/PositionMarker';
import { useMapInsets } from '../../../components/ui/MapScreen';
import { useNearbyWorkshops } from '../../../hooks/workshopHooks';
import { useTranslation } from '../../../i18n';
import ClusterSheet from './ClusterSheet';
import { useWorkshopMarkers } from './useWorkshopMarkers';
import { computeZoomLevel } from './workshopClusters';

const FRAMED_WORKSHOP_COUNT = 4;
const SPAN_PER_DISTANCE = 2.5;
const MIN_SPAN_KM = 3;

/** Returns a span that shows the first few `workshops`, which are sorted by distance. */
function computeSpanKm(workshops = []) {
  const distanceKm = workshops.slice(0, FRAMED_WORKSHOP_COUNT).at(-1)?.distanceKm ?? 0;
  return Math.max(MIN_SPAN_KM, distanceKm * SPAN_PER_DISTANCE);
}

function WorkshopMap({ position, recentreKey }) {
  const { t } = useTranslation();
  const insets = useMapInsets();
  const { width } = useWindowDimensions();
  const workshops = useNearbyWorkshops(position).data;
  const [visibleRegion, setVisibleRegion] = useState(null);
  const [selectedCluster, setSelectedCluster] = useState(null);
  const spanKm = computeSpanKm(workshops);
  const { longitudeDelta } = visibleRegion ?? computeMapRegion({ centre: position, spanKm });
  const zoomLevel = computeZoomLevel(longitudeDelta, width);
  const workshopMarkers = useWorkshopMarkers(workshops, zoomLevel, setSelectedCluster);

  // Only the dot is above the workshops, because the halo would take their taps.
  const positionMarkers = [
    { id: 'halo', ...position, zIndex: 0, element: <PositionMarker /> },
    {
      id: 'position',
      ...position,
      zIndex: 2,
      label: t('location.ownPosition'),
      element: <PositionMarker hasHalo={false} />,
    },
  ];

  return (
    <>
      <adapters.MapView
        centre={position}
        spanKm={spanKm}
        markers={[...positionMarkers, ...workshopMarkers]}
        recentreKey={recentreKey}
        insets={insets}
        isInteractive
        onRegionChange={setVisibleRegion}
      />
      {selectedCluster && (
        <ClusterSheet workshops={selectedCluster} onClose={() => setSelectedCluster(null)} />
      )}
    </>
  );
}

export default memo(WorkshopMap);
