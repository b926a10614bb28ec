import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { MAX_RESULTS } from '../../services/search';
import { GUTTER, LIST_END_SPACE } from '../../theme';
import { groupBy } from '../../utils/lists';
import { counted } from '../../utils/quantities';
import Chip from '../common/Chip';
import Field from '../common/Field';
import MomentRow from '../common/MomentRow';
import { openTimeline } from '../common/navigation';
import Strip from '../common/Strip';
import Text from '../common/Text';
import TextButton from '../common/TextButton';
import YearHeading from '../common/YearHeading';

export default function Results({ found, onClearFilters }) {
  const { filter, words, categories, cards, capped } = found;
  const listRef = useRef(null);
  const rows = useMemo(
    () =>
      [...groupBy(cards, (card) => card.year)].flatMap(([year, ofYear]) => [
        { id: String(year), heading: year },
        ...ofYear,
      ]),
    [cards],
  );

  // A new search starts at the top. The same one, read again after an edit, keeps its place.
  const searchKey = JSON.stringify(filter);
  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [searchKey]);

  const renderRow = useCallback(
    ({ item }) =>
      item.title ? (
        <MomentRow card={item} words={words} underYearHeading style={styles.result} />
      ) : (
        <YearHeading year={item.heading} />
      ),
    [words],
  );

  const matchingCategories = categories.length > 0 && (
    <View style={styles.result}>
      <Field label="Matching categories">
        <Strip>
          {categories.map((category) => (
            <Chip
              key={category.id}
              aria-label={`${category.name}, Category`}
              label={category.name}
              dot={category.color}
              onPress={() => openTimeline(category)}
            />
          ))}
        </Strip>
      </Field>
    </View>
  );

  return (
    <>
      <View style={styles.summary}>
        <Text variant="meta" color="muted" aria-live="polite">
          {capped
            ? `Only the first ${MAX_RESULTS} moments; refine search`
            : counted(cards.length, 'moment')}
        </Text>
        {onClearFilters && (
          <TextButton label="Clear filters" variant="label" onPress={onClearFilters} />
        )}
      </View>
      <FlashList
        ref={listRef}
        testID="results"
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.id}
        getItemType={(row) => (row.title ? 'moment' : 'year')}
        ListHeaderComponent={matchingCategories || null}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 44,
    paddingHorizontal: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
  },
  result: { marginHorizontal: GUTTER, marginBottom: 10 },
  content: { paddingBottom: LIST_END_SPACE },
});
