import { Children } from 'react';
import { View } from 'react-native';
import { RADII, cardSurface, themedStyles } from '../../theme';

/** A card of rows with a line between each. */
export default function Group({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.divided}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { ...cardSurface(colors), borderRadius: RADII.card, overflow: 'hidden' },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
