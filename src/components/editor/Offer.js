import { RADII, TOUCH, themedStyles } from '../../theme';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';
import Text from '../common/Text';

/** Something that a photo knows. It is applied only on a tap. */
export default function Offer({ label, onUse }) {
  const styles = useStyles();
  return (
    <Tappable aria-label={`${label}. Use`} style={styles.offer} onPress={onUse}>
      <Icon name="sparkles-outline" size={18} color="accent" />
      <Text variant="detail" color="accent" style={styles.label}>
        {label}
      </Text>
      <Text variant="control" color="accent">
        Use
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  offer: {
    minHeight: TOUCH,
    paddingHorizontal: 16,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: RADII.card,
    backgroundColor: colors.accentTint,
  },
  label: { flex: 1 },
}));
