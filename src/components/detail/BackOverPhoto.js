import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../../hooks/useGoBack';
import { GUTTER, useColors } from '../../theme';
import IconButton from '../common/IconButton';

/** The way back, and a shade that keeps the status bar readable over any picture. */
export default function BackOverPhoto() {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <LinearGradient
        colors={[colors.shade, 'transparent']}
        style={[styles.shade, { height: top * 1.4 }]}
      />
      <IconButton
        label="Back"
        icon="chevron-back"
        kind="onPhoto"
        style={[styles.back, { top: top + 10 }]}
        onPress={goBack}
      />
    </>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  back: { position: 'absolute', left: GUTTER },
});
