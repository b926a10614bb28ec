import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { Refusal } from '../../utils/errors';
import { addressBeyondName, coordinateName } from '../../utils/geo';
import Chip from '../common/Chip';
import { ask } from '../common/Dialog';
import Field from '../common/Field';
import Group from '../common/Group';
import Row from '../common/Row';
import { searchForPlace } from '../places/PlaceSearch';
import Offer from './Offer';
import { isPermitted } from './permission';

const suggestSearch = (error) =>
  ask({
    icon: 'navigate-outline',
    title: error instanceof Refusal ? error.message : 'Could not find where you are',
    body: error.detail ?? error.message,
    answers: [{ label: 'Search place', value: true }],
    dismissLabel: 'Not now',
  });

export default function PlaceField({ place, offer, onChange }) {
  const { places, device } = useServices();
  const [locating, setLocating] = useState(false);
  // A GPS answer counts only while it is the keeper's latest wish.
  const latestWish = useRef(null);
  useEffect(
    () => () => {
      latestWish.current = null;
    },
    [],
  );

  function stopLocating() {
    latestWish.current = null;
    setLocating(false);
  }

  function settleOn(chosen) {
    stopLocating();
    onChange(chosen);
  }

  async function search() {
    stopLocating();
    const found = await searchForPlace();
    if (found) onChange(found);
  }

  async function locate() {
    if (latestWish.current) return;
    const wish = Symbol('locate');
    latestWish.current = wish;
    setLocating(true);
    try {
      const here = (await isPermitted(device, 'location')) ? await places.here() : place;
      if (latestWish.current === wish) settleOn(here);
    } catch (error) {
      if (latestWish.current !== wish) return;
      stopLocating();
      if (await suggestSearch(error)) await search();
    }
  }

  return (
    <Field label="Place">
      {place && (
        <Group>
          <Row
            icon="location"
            title={place.name}
            detail={addressBeyondName(place)}
            action={<Chip label="Clear" onPress={() => settleOn(null)} />}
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
        <Offer
          label={`Photo taken at ${coordinateName(offer)}`}
          onUse={() => settleOn(places.atPosition(offer))}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 4 },
});
