import { useCallback, useEffect, useRef, useState } from 'react';
import { logProblem } from '../../utils/errors';
import { MAX_MARKERS, featureKey } from '../../utils/markers';

export const LAYER_ID = 'moment-dots';
const SETTLE_MS = 150;

/** The points and clusters that the map has drawn in view, and a way to look again shortly. */
export function useVisibleFeatures(mapRef) {
  const [features, setFeatures] = useState([]);
  const timer = useRef(null);

  const refresh = useCallback(() => {
    async function look() {
      const drawn = await mapRef.current?.queryRenderedFeaturesInRect([], [], [LAYER_ID]);
      // A feature near a tile's edge comes once for each tile.
      const distinct = new Map(drawn?.features.map((feature) => [featureKey(feature), feature]));
      setFeatures([...distinct.values()].slice(0, MAX_MARKERS));
    }
    clearTimeout(timer.current);
    timer.current = setTimeout(
      () => look().catch((error) => logProblem('Could not read the map’s markers.', error)),
      SETTLE_MS,
    );
  }, [mapRef]);

  useEffect(() => () => clearTimeout(timer.current), []);

  return { features, refresh };
}
