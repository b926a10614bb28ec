import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { LIST_END_SPACE, MOTION } from '../../theme';
import MomentCard from './MomentCard';
import PinnedYear from './PinnedYear';
import SettlingRow from './SettlingRow';
import YearHeader, { YEAR_ROW_HEIGHT } from './YearHeader';

const keyOf = (row) => row.key;

function typeOf(row) {
  if (row.header) return 'year';
  return row.card.cover ? 'pictured' : 'plain';
}

export default function TimelineList({ stretch, toggleYear, showEarlierRows, showLaterRows }) {
  const { rows, headers, start, opening, toggled } = stretch;
  const listRef = useRef(null);
  const pinnedRef = useRef(null);
  const lastToggle = useSharedValue(null);
  const settled = useSharedValue(1);
  // The newest moment of all is in view from the top. The timeline may have shrunk since it opened.
  const openingIndex = Math.min(opening.row - start, rows.length - 1);
  const [initialIndex] = useState(openingIndex > 1 ? openingIndex : undefined);

  const showToggle = useEffectEvent(() => {
    // If the pinned copy was tapped, the real header takes its place on the screen.
    const index = toggled.row - start;
    if (pinnedRef.current.year() === toggled.year) {
      listRef.current.scrollToIndex({ index, animated: false });
    }
    lastToggle.set(toggled);
    settled.set(0);
    settled.set(withTiming(1, MOTION));
  });
  useLayoutEffect(() => {
    if (toggled) showToggle();
  }, [toggled]);

  const renderRow = useCallback(
    ({ item: row }) => (
      <SettlingRow
        year={row.year}
        isHeader={Boolean(row.header)}
        lastToggle={lastToggle}
        settled={settled}
      >
        {row.header ? (
          <YearHeader key={row.year} header={row.header} onToggle={toggleYear} />
        ) : (
          <MomentCard card={row.card} />
        )}
      </SettlingRow>
    ),
    [toggleYear, lastToggle, settled],
  );

  const followScroll = () => pinnedRef.current?.follow(listRef.current);

  return (
    <View style={styles.frame}>
      <FlashList
        ref={listRef}
        testID="timeline"
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={typeOf}
        initialScrollIndex={initialIndex}
        initialScrollIndexParams={{ viewOffset: -YEAR_ROW_HEIGHT }}
        // Only a list that opened midway gains rows above the reader.
        maintainVisibleContentPosition={{ disabled: initialIndex === undefined }}
        onStartReached={showEarlierRows}
        onStartReachedThreshold={3}
        onEndReached={showLaterRows}
        onEndReachedThreshold={3}
        onScroll={followScroll}
        onCommitLayoutEffect={followScroll}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      <PinnedYear ref={pinnedRef} headers={headers} onToggle={toggleYear} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { paddingBottom: LIST_END_SPACE },
});
