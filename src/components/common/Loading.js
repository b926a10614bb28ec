import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors } from '../../theme';

// Most reads end sooner, and a spinner would only flash.
const PATIENCE_MS = 300;

export default function Loading() {
  const colors = useColors();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.space}>
      {isSlow && <ActivityIndicator size="large" color={colors.accent} aria-label="Loading" />}
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1, minHeight: 120, alignItems: 'center', justifyContent: 'center' },
});
