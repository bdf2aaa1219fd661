import Supercluster from 'supercluster';

const TILE_SIZE = 256;
// About the width of a marker.
const CLUSTER_RADIUS = 60;
// Workshops at one address stay a cluster at the closest zoom, where one would hide the other.
const MAX_ZOOM_LEVEL = 22;
const WORLD_BOUNDS = [-180, -85, 180, 85];

/** Returns the whole Web Mercator zoom level at which `longitudeDelta` fills `mapWidth`. */
export function computeZoomLevel(longitudeDelta, mapWidth) {
  return Math.round(Math.log2((360 * mapWidth) / (longitudeDelta * TILE_SIZE)));
}

function buildFeature(workshop) {
  const geometry = { type: 'Point', coordinates: [workshop.lng, workshop.lat] };
  return { type: 'Feature', geometry, properties: { workshop } };
}

/** Groups `workshops` whose markers would overlap. Each group is `{ lat, lng, workshops }`. */
export function clusterWorkshops(workshops, zoomLevel) {
  const index = new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM_LEVEL,
  }).load(workshops.map(buildFeature));

  return index.getClusters(WORLD_BOUNDS, zoomLevel).map((feature) => {
    const [lng, lat] = feature.geometry.coordinates;
    const members = feature.properties.cluster ? index.getLeaves(feature.id, Infinity) : [feature];
    return { lat, lng, workshops: members.map((member) => member.properties.workshop) };
  });
}
