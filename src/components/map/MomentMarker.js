import { StyleSheet, View } from 'react-native';
import { useCard } from '../../hooks/queries';
import Tappable from '../common/Tappable';
import Pin from './Pin';

const SIZE = 56;
const SELECTED_SIZE = 68;

export default function MomentMarker({ id, selected, onPress }) {
  const { data: card } = useCard(id);
  // Of one size throughout, because the map anchors a marker by the size that it first has.
  return (
    <View testID="marker" collapsable={false} style={styles.space}>
      {card && (
        <Tappable aria-label={card.title} aria-expanded={selected} onPress={onPress}>
          <Pin
            photo={card.firstPhoto}
            category={card.category}
            size={selected ? SELECTED_SIZE : SIZE}
            selected={selected}
          />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  space: {
    width: SELECTED_SIZE,
    height: SELECTED_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
