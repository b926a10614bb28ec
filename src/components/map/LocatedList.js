import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useScreenQuery } from '../../hooks/queries';
import Loaded from '../common/Loaded';
import LocatedMoment from './LocatedMoment';

export const ROW_GAP = 8;

const renderRow = ({ item: id }) => (
  <View style={styles.row}>
    <LocatedMoment id={id} />
  </View>
);

export default function LocatedList({ ids, contentContainerStyle }) {
  const query = useScreenQuery(['in order', ids], ({ map }) => map.inTimelineOrder(ids));
  return (
    <Loaded query={query}>
      {(ordered) => (
        <FlashList
          data={ordered}
          keyExtractor={(id) => id}
          renderItem={renderRow}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentContainerStyle}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: ROW_GAP },
});
