import { useImperativeHandle, useMemo } from 'react';
import { View } from 'react-native';
import Supercluster from 'supercluster';
import { phone } from '.';

// Mapbox clusters with its own port of supercluster.
let mounted = {};
const remember = (fields) => {
  mounted = { ...mounted, ...fields };
};
const note = (call) => phone.mapboxCalls.push(call);

function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => {
    note('show map');
    return {
      async queryRenderedFeaturesInRect() {
        const features = mounted.index.getClusters([-180, -90, 180, 90], mounted.zoom);
        // The real one repeats features near the edge of a tile.
        return { features: [...features, ...features] };
      },
    };
  }, []);
  return <View testID="mapbox" {...props} />;
}

function Camera({ ref, defaultSettings: { zoomLevel } }) {
  useImperativeHandle(ref, () => {
    remember({ zoom: zoomLevel });
    return { setCamera: (stop) => remember({ zoom: stop.zoomLevel }) };
  }, [zoomLevel]);
  return null;
}

function ShapeSource({ ref, shape, clusterRadius: radius, clusterMaxZoomLevel: maxZoom }) {
  const index = useMemo(
    () => new Supercluster({ radius, maxZoom }).load(shape.features),
    [shape, radius, maxZoom],
  );
  useImperativeHandle(ref, () => {
    remember({ index });
    return {
      getClusterExpansionZoom: async ({ properties }) =>
        index.getClusterExpansionZoom(properties.cluster_id),
      getClusterLeaves: async ({ properties }, limit, offset) => ({
        features: index.getLeaves(properties.cluster_id, limit, offset),
      }),
    };
  }, [index]);
  return null;
}

export const mapbox = {
  MapView,
  Camera,
  ShapeSource,
  CircleLayer: () => null,
  MarkerView: ({ children }) => children,
  setAccessToken: async (token) => note(`token ${token}`),
  setTelemetryEnabled: (enabled) => note(`telemetry ${enabled}`),
  offlineManager: {
    async createPack(options, onProgress, onError) {
      phone.mapPacks.push({
        ...options,
        report: (percentage) => onProgress(null, { percentage }),
        fail: (message) => onError(null, { message }),
      });
    },
    getPacks: async () => phone.mapPacks,
    async deletePack(name) {
      phone.mapPacks = phone.mapPacks.filter((pack) => pack.name !== name);
    },
    unsubscribe() {},
  },
};
