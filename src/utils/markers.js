// How any MapView clusters its points, in the GeoJSON that clustering speaks.

export const MAX_MARKERS = 90;
export const CLUSTER_RADIUS = 64;
/** Points still cluster here, so those at one spot are listed and never hide each other. */
export const MAX_ZOOM = 17;

export const toFeature = ({ id, lat, lon }) => ({
  type: 'Feature',
  properties: { id },
  geometry: { type: 'Point', coordinates: [lon, lat] },
});

export const featureKey = ({ properties }) =>
  properties.cluster ? `cluster-${properties.cluster_id}` : properties.id;
