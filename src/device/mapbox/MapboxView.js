import Mapbox from '@rnmapbox/maps';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { logProblem } from '../../utils/errors';
import { CLUSTER_RADIUS, MAX_ZOOM, featureKey, toFeature } from '../../utils/markers';
import { useMapStyle } from './useMapStyle';
import { LAYER_ID, useVisibleFeatures } from './useVisibleFeatures';

const ZOOM_MS = 300;

const toCameraStop = ({ lat, lon, zoom }) => ({ centerCoordinate: [lon, lat], zoomLevel: zoom });

/** The app's MapView, on Mapbox. docs/architecture.md lists its props. */
export default function MapboxView({
  start,
  points,
  initialCamera,
  interactive,
  online,
  dark,
  colors,
  renderPoint,
  Cluster,
  onListCluster,
  onPress,
  onTilesChange,
  onViewChange,
}) {
  const mapRef = useRef(null);
  const cameraRef = useRef(null);
  const sourceRef = useRef(null);
  const [started, setStarted] = useState(false);
  const [tileFailed, setTileFailed] = useState(false);
  const { features, refresh } = useVisibleFeatures(mapRef);
  const { isGrey, styleProps, onStyleLoaded } = useMapStyle({
    started,
    online,
    dark,
    baseColor: colors.mapBase,
  });

  useEffect(() => {
    start().then(
      () => setStarted(true),
      (error) => {
        logProblem('Could not start Mapbox.', error);
        setTileFailed(true);
      },
    );
  }, [start]);

  useEffect(refresh, [refresh, points]);
  useEffect(() => {
    onTilesChange?.(!isGrey && !tileFailed);
  }, [onTilesChange, isGrey, tileFailed]);

  // Each render of a ShapeSource turns all of its points into JSON again. Its layer has no text,
  // which would need the network, and stays visible, or queries would miss it.
  const source = useMemo(
    () => (
      <Mapbox.ShapeSource
        ref={sourceRef}
        id="moments"
        shape={{ type: 'FeatureCollection', features: points.map(toFeature) }}
        cluster
        clusterRadius={CLUSTER_RADIUS}
        clusterMaxZoomLevel={MAX_ZOOM}
      >
        <Mapbox.CircleLayer id={LAYER_ID} style={{ circleRadius: 5, circleColor: colors.accent }} />
      </Mapbox.ShapeSource>
    ),
    [points, colors.accent],
  );

  async function openCluster(cluster) {
    const zoom = await sourceRef.current.getClusterExpansionZoom(cluster);
    if (zoom > MAX_ZOOM) {
      const leaves = await sourceRef.current.getClusterLeaves(
        cluster,
        cluster.properties.point_count,
        0,
      );
      onListCluster(leaves.features.map((leaf) => leaf.properties.id));
    } else {
      const [lon, lat] = cluster.geometry.coordinates;
      cameraRef.current.setCamera({
        ...toCameraStop({ lat, lon, zoom }),
        animationDuration: ZOOM_MS,
      });
    }
  }

  function handleCameraChange({ properties: { bounds, zoom }, gestures }) {
    const [[east, north], [west, south]] = [bounds.ne, bounds.sw];
    onViewChange?.({ bounds: { east, north, west, south }, zoom });
    // Other tiles are wanted now, and they will report for themselves.
    if (gestures.isGestureActive) setTileFailed(false);
    refresh();
  }

  if (!started) return null;
  return (
    <Mapbox.MapView
      key={isGrey ? 'grey' : 'tiles'}
      ref={mapRef}
      {...styleProps}
      style={StyleSheet.absoluteFill}
      projection="mercator"
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      // Android's default surface ignores rounded corners and lags behind a scrolling page.
      surfaceView={interactive}
      logoPosition={{ bottom: 8, left: 8 }}
      attributionPosition={{ bottom: 8, left: 96 }}
      onPress={onPress}
      onMapIdle={refresh}
      onCameraChanged={handleCameraChange}
      onMapLoadingError={() => setTileFailed(true)}
      onDidFinishLoadingStyle={() => {
        onStyleLoaded();
        setTileFailed(false);
        refresh();
      }}
    >
      <Mapbox.Camera
        ref={cameraRef}
        defaultSettings={toCameraStop(initialCamera)}
        maxZoomLevel={MAX_ZOOM}
      />
      {source}
      {features.map((feature) => (
        <Mapbox.MarkerView
          key={featureKey(feature)}
          coordinate={feature.geometry.coordinates}
          allowOverlap
        >
          {feature.properties.cluster ? (
            <Cluster count={feature.properties.point_count} onOpen={() => openCluster(feature)} />
          ) : (
            renderPoint(feature.properties.id)
          )}
        </Mapbox.MarkerView>
      ))}
    </Mapbox.MapView>
  );
}
