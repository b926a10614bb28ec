import { StyleSheet } from 'react-native';
import { TOUCH } from '../../theme';
import Badge from '../common/Badge';
import Tappable from '../common/Tappable';

/** Says which item is in view. A tap moves on, for those who cannot swipe. */
export default function PageCounter({ index, count, onIndexChange }) {
  if (count < 2) return null;
  return (
    <Tappable
      aria-label={`${index + 1} of ${count}. Show the next`}
      style={styles.target}
      onPress={() => onIndexChange((index + 1) % count)}
    >
      <Badge label={`${index + 1} / ${count}`} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, height: TOUCH, justifyContent: 'center' },
});
