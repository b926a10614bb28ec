import { useMemo } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../hooks/useServices';
import { RADII, cardSurface, themedStyles } from '../../theme';
import { addressBeyondName } from '../../utils/geo';
import Text from '../common/Text';
import FramedMap from '../map/FramedMap';
import Pin from '../map/Pin';

/** A place on a small map that takes no touches, so the page scrolls over it. */
export default function PlaceCard({ place, photo, category }) {
  const styles = useStyles();
  const { maps } = useDevice();
  const { id, lat, lon } = place;
  const points = useMemo(() => [{ id, lat, lon }], [id, lat, lon]);
  const pin = <Pin photo={photo} category={category} size={48} />;
  const address = addressBeyondName(place);
  return (
    <View style={styles.card}>
      <View testID="mini-map" style={styles.map} aria-hidden>
        {maps ? (
          <FramedMap key={id} points={points} interactive={false} renderPoint={() => pin} />
        ) : (
          pin
        )}
      </View>
      <View style={styles.words}>
        <Text variant="strong">{place.name}</Text>
        {address !== '' && (
          <Text variant="meta" color="muted">
            {address}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...cardSurface(colors), borderRadius: RADII.card, overflow: 'hidden' },
  map: {
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.mapBase,
    pointerEvents: 'none',
  },
  words: { paddingHorizontal: 16, paddingVertical: 12 },
}));
