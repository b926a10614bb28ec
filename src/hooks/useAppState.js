import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back each time the app becomes 'active', or goes to the 'background'. */
export function useAppState(wanted, callback) {
  const onChange = useEffectEvent((state) => {
    if (state === wanted) callback();
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => onChange(state));
    return () => subscription.remove();
  }, []);
}
