import { View } from 'react-native';
import { RADII, TOUCH, cardSurface, themedStyles } from '../../theme';
import Icon from './Icon';
import Text from './Text';

export default function Notice({ icon, message, style }) {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={[styles.notice, style]}>
      <Icon name={icon} color="accent" />
      <Text variant="meta">{message}</Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    ...cardSurface(colors),
    minHeight: TOUCH,
    paddingHorizontal: 14,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: RADII.card,
  },
}));
