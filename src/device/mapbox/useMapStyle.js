import { useEffect, useState } from 'react';
import { plainStyle, styleUrl } from './styles';

const STYLE_DEADLINE_MS = 6000;
const CACHED_STYLE_DEADLINE_MS = 1500;

/**
 * Mapbox's style if it loads in time, from the network or the cache, and else the grey base.
 * Android never reports a failed load, hence the deadline. Coming online tries again.
 */
export function useMapStyle({ started, online, dark, baseColor }) {
  const [state, setState] = useState('loading');
  const [wasOnline, setWasOnline] = useState(online);
  if (online !== wasOnline) {
    setWasOnline(online);
    if (online && state === 'grey') setState('loading');
  }

  useEffect(() => {
    if (!started || state !== 'loading') return undefined;
    const timer = setTimeout(
      () => setState('grey'),
      online ? STYLE_DEADLINE_MS : CACHED_STYLE_DEADLINE_MS,
    );
    return () => clearTimeout(timer);
  }, [started, state, online]);

  const isGrey = state === 'grey';
  return {
    isGrey,
    // Never both: styleURL would win.
    styleProps: isGrey ? { styleJSON: plainStyle(baseColor) } : { styleURL: styleUrl(dark) },
    onStyleLoaded: () => setState((current) => (current === 'loading' ? 'loaded' : current)),
  };
}
