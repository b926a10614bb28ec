import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast } from '../../store/toast';
import { GUTTER, MOTION, RADII, SHADOW, TOUCH, themedStyles } from '../../theme';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

// Clear of the tab bar and of a screen's bottom buttons.
const ABOVE_BOTTOM = 84;

const readingTimeMs = (message) => 2500 + message.length * 50;

export default function Toast() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    if (toast.isError) Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, readingTimeMs(toast.message));
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeIn.duration(MOTION.duration)}
      role="status"
      style={[styles.place, { bottom: bottom + ABOVE_BOTTOM }]}
    >
      <Tappable
        aria-label={toast.message}
        style={[styles.toast, toast.isError && styles.error]}
        onPress={hideToast}
      >
        <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} color="onPrimary" />
        <Text variant="control" color="onPrimary">
          {toast.message}
        </Text>
      </Tappable>
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { position: 'absolute', alignSelf: 'center', maxWidth: '100%', paddingHorizontal: GUTTER },
  toast: {
    minHeight: TOUCH,
    paddingHorizontal: 16,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: RADII.card,
    backgroundColor: colors.primary,
    boxShadow: SHADOW,
  },
  error: { backgroundColor: colors.danger },
}));
