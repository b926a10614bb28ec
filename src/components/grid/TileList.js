import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIST_END_SPACE } from '../../theme';
import { chunk, groupBy } from '../../utils/lists';
import YearHeading from '../common/YearHeading';
import Tile from './Tile';

const COLUMNS = [0, 1, 2];

const toRows = (tiles) =>
  [...groupBy(tiles, (tile) => tile.year)].flatMap(([year, ofYear]) => [
    { key: String(year), year },
    ...chunk(ofYear, COLUMNS.length).map((row) => ({ key: row[0].id, tiles: row })),
  ]);

function renderRow({ item: { year, tiles } }) {
  if (!tiles) return <YearHeading year={year} />;
  return (
    <View style={styles.row}>
      {COLUMNS.map((column) => (
        <View key={column} style={styles.cell}>
          {tiles[column] && <Tile tile={tiles[column]} />}
        </View>
      ))}
    </View>
  );
}

export default function TileList({ tiles, onNearEnd }) {
  const rows = useMemo(() => toRows(tiles), [tiles]);
  return (
    <FlashList
      testID="grid"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.tiles ? 'tiles' : 'year')}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onNearEnd}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: LIST_END_SPACE },
  row: { flexDirection: 'row', gap: 3, paddingBottom: 3 },
  cell: { flex: 1 },
});
