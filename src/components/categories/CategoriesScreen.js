import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useScreenQuery } from '../../hooks/queries';
import { UNCATEGORISED } from '../../services/model';
import { counted } from '../../utils/quantities';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import IconButton from '../common/IconButton';
import Loaded from '../common/Loaded';
import Screen from '../common/Screen';
import ScreenTitle from '../common/ScreenTitle';
import CategoryList from './CategoryList';
import { editCategory } from './CategorySheet';
import ReorderList from './ReorderList';

async function readCategories({ categories }) {
  const [list, counts] = await Promise.all([categories.list(), categories.momentCounts()]);
  const withCount = (category) => ({ ...category, count: counts.get(category.id) ?? 0 });
  return { categories: list.map(withCount), uncategorised: withCount(UNCATEGORISED) };
}

export default function CategoriesScreen() {
  const query = useScreenQuery(['categories with counts'], readCategories);
  const [reordering, setReordering] = useState(false);
  // On iOS a sortable list can stick once its tab has been away.
  useFocusEffect(useCallback(() => () => setReordering(false), []));
  const categories = query.data?.categories ?? [];
  const create = () => editCategory({ others: categories });

  function show({ uncategorised }) {
    if (categories.length === 0) {
      return (
        <EmptyState
          title="No categories yet"
          body="A child, a garden, a long project. Give each thread of your life a colour of its own."
        >
          <Button label="Create a category" onPress={create} />
        </EmptyState>
      );
    }
    return reordering ? (
      <ReorderList categories={categories} />
    ) : (
      <CategoryList categories={categories} uncategorised={uncategorised} />
    );
  }

  return (
    <Screen>
      {reordering ? (
        <ScreenTitle title="Categories" subtitle="Drag the handles to reorder">
          <Button small label="Done" onPress={() => setReordering(false)} />
        </ScreenTitle>
      ) : (
        <ScreenTitle
          title="Categories"
          subtitle={categories.length > 0 && counted(categories.length, 'category', 'categories')}
        >
          {categories.length > 1 && (
            <IconButton label="Reorder" icon="swap-vertical" onPress={() => setReordering(true)} />
          )}
          <Button small icon="add" label="New" aria-label="New category" onPress={create} />
        </ScreenTitle>
      )}
      <Loaded query={query}>{show}</Loaded>
    </Screen>
  );
}
