import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useTimeline } from '../../hooks/useTimeline';
import { sumOf } from '../../utils/lists';
import { counted } from '../../utils/quantities';
import AddButton from '../common/AddButton';
import Loaded from '../common/Loaded';
import Screen from '../common/Screen';
import ScreenTitle from '../common/ScreenTitle';
import CategoryBanner from './CategoryBanner';
import EmptyTimeline from './EmptyTimeline';
import SearchEntry from './SearchEntry';
import TimelineList from './TimelineList';

function summarise(headers) {
  const moments = counted(
    sumOf(headers, (header) => header.count),
    'moment',
  );
  return `${moments} ${headers.length > 1 ? 'since' : 'in'} ${headers.at(-1).year}`;
}

export default function TimelineScreen() {
  const { query, category, showEverything, goToTop, ...listActions } = useTimeline();
  const hasMoments = query.data?.headers.length > 0;

  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('tabPress', () => navigation.isFocused() && goToTop()),
    [navigation, goToTop],
  );

  return (
    <Screen>
      <ScreenTitle title="Timeline" subtitle={hasMoments && summarise(query.data.headers)} />
      {category && <CategoryBanner category={category} onClear={showEverything} />}
      {!category && hasMoments && <SearchEntry />}
      <Loaded query={query}>
        {(stretch) =>
          hasMoments ? (
            <TimelineList key={stretch.opening.id} stretch={stretch} {...listActions} />
          ) : (
            <EmptyTimeline category={category} />
          )
        }
      </Loaded>
      <AddButton category={category} />
    </Screen>
  );
}
