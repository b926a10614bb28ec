import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADII, themedStyles } from '../../theme';
import IconButton from './IconButton';
import Scrim from './Scrim';
import Text from './Text';
import { useOverlay } from './useOverlay';

/** The frame of a presented bottom sheet. Its content scrolls, and its `footer` stays in reach. */
export default function Sheet({ title, footer, onDismiss, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { shown, dismiss } = useOverlay(onDismiss);
  const rise = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - shown.get()) * 100}%` }],
  }));
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.stage, { paddingTop: insets.top + 24 }]}
    >
      <Scrim shown={shown} dismiss={dismiss} />
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={dismiss}
        style={[styles.sheet, { paddingBottom: insets.bottom + GUTTER }, rise]}
      >
        <Text variant="cardTitle" role="heading" centered style={styles.title}>
          {title}
        </Text>
        <IconButton
          label="Close"
          icon="close"
          kind="plain"
          style={styles.close}
          onPress={dismiss}
        />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  title: { flexShrink: 0, paddingHorizontal: 56, paddingTop: 24, paddingBottom: 14 },
  close: { position: 'absolute', top: 13, right: 12 },
  content: { paddingHorizontal: GUTTER, gap: 14 },
  footer: { paddingHorizontal: GUTTER, paddingTop: 14 },
}));
