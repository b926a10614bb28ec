import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCategoryFilter } from './useCategoryFilter';
import { useServices } from './useServices';

const allTiles = ({ pages }) => pages.flatMap((page) => page.tiles);

/** The grid's tiles so far. The grid and its full-screen viewer share them. */
export function useGrid() {
  const { grid } = useServices();
  const { category, filter, choose } = useCategoryFilter('gridCategoryId');
  const query = useInfiniteQuery({
    queryKey: ['grid', filter],
    queryFn: ({ pageParam }) => grid.page(filter, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: allTiles,
    enabled: useIsFocused(),
    structuralSharing: false,
    gcTime: 0,
  });

  function showMore() {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  }

  return { query, category, filter, choose, showMore };
}
