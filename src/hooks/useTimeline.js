import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { PAGE_ROWS } from '../services/timeline';
import { revealMoment, useBrowsing } from '../store/browsing';
import { attempt } from '../store/toast';
import { useScreenQuery } from './queries';
import { useCategoryFilter } from './useCategoryFilter';
import { useServices } from './useServices';

// Rows added above the reader can nudge the list, so they come seldom and many at a time.
const EARLIER_ROWS = 5 * PAGE_ROWS;

let lastOpening = 0;

/** The stretch of rows that a list holds when it opens at `row`. It grows as the reader scrolls. */
function openingAt(row, filter) {
  lastOpening += 1;
  return {
    opening: { id: lastOpening, row },
    filter,
    start: Math.max(0, row - EARLIER_ROWS),
    end: row + PAGE_ROWS,
    toggled: null,
  };
}

export function useTimeline() {
  const { timeline } = useServices();
  const { category, filter, choose } = useCategoryFilter('timelineCategoryId');
  const [view, setView] = useState(() => openingAt(0, filter));
  if (view.filter !== filter) setView(openingAt(0, filter));

  const query = useScreenQuery(['timeline', view], async () => ({
    ...view,
    ...(await timeline.read(view.filter, view)),
  }));

  const momentToReveal = useBrowsing((state) => state.momentToReveal);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!momentToReveal || !isFocused) return;
    attempt('show the moment', async () => {
      const row = await timeline.uncover(filter, momentToReveal);
      if (row === null && filter.categoryIds) {
        choose(undefined);
        return;
      }
      revealMoment(null);
      if (row !== null) setView(openingAt(row, filter));
    });
  }, [momentToReveal, isFocused, timeline, filter, choose]);

  const toggleYear = useCallback(
    ({ year, collapsed, row }) =>
      attempt(`${collapsed ? 'open' : 'collapse'} ${year}`, async () => {
        await timeline.setCollapsed(year, !collapsed);
        // Rows above the header keep their numbers. Those below it start afresh.
        setView((current) => ({
          ...current,
          start: Math.min(current.start, Math.max(0, row - PAGE_ROWS)),
          end: row + PAGE_ROWS,
          toggled: { year, collapsed: !collapsed, row },
        }));
      }),
    [timeline],
  );

  const shown = query.isPlaceholderData ? null : query.data;
  return {
    query,
    category,
    toggleYear,
    showEverything: () => choose(undefined),
    goToTop: () => setView(openingAt(0, filter)),
    showEarlierRows() {
      if (shown?.start > 0) setView({ ...view, start: Math.max(0, shown.start - EARLIER_ROWS) });
    },
    showLaterRows() {
      if (shown?.end < shown?.rowCount) setView({ ...view, end: shown.end + PAGE_ROWS });
    },
  };
}
