import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { present } from '../../store/overlays';
import { RADII, cardSurface, themedStyles, useColors } from '../../theme';
import Button from './Button';
import IconDisc from './IconDisc';
import Scrim from './Scrim';
import Text from './Text';
import { useOverlay } from './useOverlay';

/** Asks a question. Resolves with the chosen answer's `value`, or undefined if it is dismissed. */
export const ask = (question) => present(Dialog, question);

/** Asks before something that cannot be undone. */
export const confirm = ({ action, ...question }) =>
  ask({
    icon: 'trash-outline',
    ...question,
    answers: [{ label: action, kind: 'danger', value: true }],
  });

function Dialog({ icon, title, body, answers, dismissLabel = 'Cancel', close }) {
  const styles = useStyles();
  const colors = useColors();
  const { shown, dismiss } = useOverlay();
  const appear = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ scale: 0.94 + 0.06 * shown.get() }],
  }));
  return (
    <View style={styles.stage}>
      <Scrim shown={shown} dismiss={dismiss} />
      <Animated.View
        role="alertdialog"
        aria-label={title}
        onAccessibilityEscape={dismiss}
        style={[styles.dialog, appear]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <IconDisc
            icon={icon}
            size={56}
            color={answers[0].kind === 'danger' ? colors.danger : undefined}
          />
          <Text variant="heading" role="heading" centered>
            {title}
          </Text>
          <Text variant="detail" color="muted" centered>
            {body}
          </Text>
        </ScrollView>
        <View style={styles.answers}>
          {answers.map(({ label, kind, value }) => (
            <Button key={label} label={label} kind={kind} onPress={() => close(value)} />
          ))}
          <Button label={dismissLabel} kind="secondary" onPress={dismiss} />
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 40,
  },
  dialog: {
    ...cardSurface(colors),
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    borderRadius: RADII.sheet,
  },
  content: { padding: 24, paddingBottom: 8, alignItems: 'center', gap: 10 },
  answers: { padding: 24, paddingTop: 12, gap: 8 },
}));
