import { StyleSheet, View } from 'react-native';
import { addressBeyondName, coordinateName } from '../../utils/geo';
import Chip from '../common/Chip';
import Field from '../common/Field';
import Group from '../common/Group';
import Row from '../common/Row';
import Offer from './Offer';

export default function PlaceField({ place, offer, placing }) {
  const { locating, locate, search, clear, setPosition } = placing;
  return (
    <Field label="Place">
      {place && (
        <Group>
          <Row
            icon="location"
            title={place.name}
            detail={addressBeyondName(place)}
            action={<Chip label="Clear" onPress={clear} />}
          />
        </Group>
      )}
      <View style={styles.actions}>
        <Chip
          label="Use current location"
          icon="navigate-outline"
          busy={locating}
          aria-busy={locating}
          onPress={locate}
        />
        <Chip label="Search place" icon="search" onPress={search} />
      </View>
      {offer && (
        <Offer label={`Photo taken at ${coordinateName(offer)}`} onUse={() => setPosition(offer)} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 4 },
});
