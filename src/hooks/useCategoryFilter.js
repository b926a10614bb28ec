import { useCallback, useEffect, useMemo } from 'react';
import { UNCATEGORISED } from '../services/model';
import { useBrowsing } from '../store/browsing';
import { useCategories } from './queries';

/** One of the browsing store's category filters. It clears itself if its category is deleted. */
export function useCategoryFilter(name) {
  const chosenId = useBrowsing((state) => state[name]);
  const choose = useCallback((id) => useBrowsing.setState({ [name]: id }), [name]);
  const { data: categories } = useCategories();

  const category = [...(categories ?? []), UNCATEGORISED].find(({ id }) => id === chosenId);
  const isGone = chosenId !== undefined && categories !== undefined && !category;
  useEffect(() => {
    if (isGone) choose(undefined);
  }, [isGone, choose]);

  const filter = useMemo(
    () => (chosenId === undefined ? {} : { categoryIds: [chosenId] }),
    [chosenId],
  );
  return { category, filter, choose };
}
