import { RADII, TOUCH, themedStyles } from '../../theme';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';
import Text from '../common/Text';

/** Something that the editor can do, such as use a photo's date, and does only on a tap. */
export default function Offer({ label, icon = 'sparkles-outline', action = 'Use', onUse }) {
  const styles = useStyles();
  return (
    <Tappable aria-label={`${label}. ${action}`} style={styles.offer} onPress={onUse}>
      <Icon name={icon} size={18} color="accent" />
      <Text variant="detail" color="accent" style={styles.label}>
        {label}
      </Text>
      <Text variant="control" color="accent">
        {action}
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
