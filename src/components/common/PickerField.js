import { themedStyles } from '../../theme';
import { fieldBox } from './Field';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

/** Looks like a field, and opens a picker. */
export default function PickerField({ label, icon, value, style, onPress }) {
  const styles = useStyles();
  return (
    <Tappable aria-label={`${label}: ${value}`} style={[styles.box, style]} onPress={onPress}>
      <Icon name={icon} color="accent" />
      <Text>{value}</Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { ...fieldBox(colors), flexDirection: 'row', alignItems: 'center', gap: 8 },
}));
