import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Buttons side by side, equally wide. */
export default function ButtonPair({ children }) {
  return (
    <View style={styles.pair}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={styles.half}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  half: { flex: 1 },
});
