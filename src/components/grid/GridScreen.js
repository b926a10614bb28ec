import { useScreenQuery } from '../../hooks/queries';
import { useGrid } from '../../hooks/useGrid';
import { counted } from '../../utils/quantities';
import AddButton from '../common/AddButton';
import EmptyState from '../common/EmptyState';
import Loaded from '../common/Loaded';
import Screen from '../common/Screen';
import ScreenTitle from '../common/ScreenTitle';
import CategoryFilter from './CategoryFilter';
import TileList from './TileList';

export default function GridScreen() {
  const { query, category, filter, choose, showMore } = useGrid();
  const { data: counts } = useScreenQuery(['media counts', filter], ({ grid }) =>
    grid.counts(filter),
  );
  // Shown for an empty category too, so that the filter does not move under the finger.
  const hasCounts = counts !== undefined && (category || counts.photos + counts.videos > 0);
  const advice = category
    ? `Those that you add to moments in ${category.name} will appear here.`
    : 'Those that you add to your moments will gather here.';

  return (
    <Screen>
      <ScreenTitle
        title="Grid"
        subtitle={
          hasCounts && `${counted(counts.photos, 'photo')} · ${counted(counts.videos, 'video')}`
        }
      />
      <CategoryFilter chosen={category} onChoose={choose} />
      <Loaded query={query}>
        {(tiles) =>
          tiles.length > 0 ? (
            <TileList key={category?.name} tiles={tiles} onNearEnd={showMore} />
          ) : (
            <EmptyState title="No photos or videos yet" body={advice} />
          )
        }
      </Loaded>
      <AddButton category={category} />
    </Screen>
  );
}
