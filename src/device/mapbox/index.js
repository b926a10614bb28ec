import Mapbox from '@rnmapbox/maps';
import MapboxView from './MapboxView';
import { createSavedAreas } from './savedAreas';

/** Null without a token, because on Android any call to Mapbox then crashes. */
export function createMaps(token) {
  if (!token) return null;

  // Mapbox is left untouched until a map is on screen, and its telemetry goes off before that.
  let starting;
  function start() {
    starting ??= Mapbox.setAccessToken(token).then(() => Mapbox.setTelemetryEnabled(false));
    return starting;
  }

  return {
    MapView: (props) => <MapboxView {...props} start={start} />,
    savedAreas: createSavedAreas(start),
  };
}
