import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Supercluster from 'supercluster';
import { useSize } from '../../src/hooks/useSize';
import { project, unproject, worldSize } from '../../src/utils/geo';
import {
  CLUSTER_RADIUS,
  MAX_MARKERS,
  MAX_ZOOM,
  featureKey,
  toFeature,
} from '../../src/utils/markers';

/** Markers on the grey base. Drag to pan, and use the wheel to zoom. */
export default function MapView({ points, initialCamera, colors, ...app }) {
  const [size, onLayout] = useSize();
  const [camera, setCamera] = useState({ ...project(initialCamera), zoom: initialCamera.zoom });
  const index = useMemo(
    () =>
      new Supercluster({ radius: CLUSTER_RADIUS, maxZoom: MAX_ZOOM }).load(points.map(toFeature)),
    [points],
  );

  const { x, y, zoom } = camera;
  const scale = worldSize(zoom);
  const corner = (side) =>
    unproject({ x: x + (side * size?.width) / scale, y: y + (side * size?.height) / scale });
  const [{ lon: west, lat: north }, { lon: east, lat: south }] = [corner(-0.5), corner(0.5)];
  const features = size ? index.getClusters([west, south, east, north], zoom) : [];
  useEffect(() => {
    app.onViewChange?.({ bounds: { west, south, east, north }, zoom });
  });

  function renderMarker(feature) {
    const { id, cluster_id: clusterId, point_count: count } = feature.properties;
    const [lon, lat] = feature.geometry.coordinates;
    const at = project({ lat, lon });
    const eastward = at.x - x - Math.round(at.x - x);
    function open() {
      const splitsAt = index.getClusterExpansionZoom(clusterId);
      if (splitsAt <= MAX_ZOOM) setCamera({ ...at, zoom: splitsAt });
      else app.onListCluster(index.getLeaves(clusterId, count).map((leaf) => leaf.properties.id));
    }
    const place = {
      left: size.width / 2 + eastward * scale,
      top: size.height / 2 + (at.y - y) * scale,
    };
    return (
      <div
        key={featureKey(feature)}
        style={{ position: 'absolute', translate: '-50% -50%', ...place }}
      >
        {count ? <app.Cluster count={count} onOpen={open} /> : app.renderPoint(id)}
      </div>
    );
  }

  const line = `${colors.outline}88 1px, transparent 0`;
  const grid = `linear-gradient(${line}) 0 0 / 64px 64px, linear-gradient(90deg, ${line}) 0 0 / 64px 64px`;
  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <div
        style={{ flex: 1, touchAction: 'none', background: grid }}
        onClick={app.onPress}
        onWheel={({ deltaY }) =>
          setCamera({ x, y, zoom: Math.max(0, Math.min(MAX_ZOOM, zoom - deltaY / 200)) })
        }
        onPointerMove={({ buttons, movementX, movementY }) =>
          buttons && setCamera({ x: x - movementX / scale, y: y - movementY / scale, zoom })
        }
      />
      {features.slice(0, MAX_MARKERS).map(renderMarker)}
    </View>
  );
}
