import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION } from '../../theme';
import { OverlayContext } from './OverlayHost';

/** For an overlay's frame: how far it has appeared, from 0 to 1, and what dismisses it. */
export function useOverlay(onDismiss) {
  const { leaving, close } = useContext(OverlayContext);
  const dismiss = () => (onDismiss ?? close)();

  const shown = useSharedValue(0);
  useEffect(() => {
    shown.set(withTiming(leaving ? 0 : 1, MOTION));
  }, [shown, leaving]);

  const onBackButton = useEffectEvent(() => {
    if (!leaving) dismiss();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => onBackButton());
    return () => subscription.remove();
  }, []);

  return { shown, dismiss };
}
