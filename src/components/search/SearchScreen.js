import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useScreenQuery } from '../../hooks/queries';
import { useDebounced } from '../../hooks/useDebounced';
import BackBar from '../common/BackBar';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Loaded from '../common/Loaded';
import Screen from '../common/Screen';
import SearchBox from '../common/SearchBox';
import FilterBar from './FilterBar';
import Results from './Results';

const NO_FILTERS = {
  categoryIds: [],
  fromDay: null,
  toDay: null,
  mediaKinds: [],
  hasLocation: false,
};

export default function SearchScreen() {
  const { start } = useLocalSearchParams();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const settledText = useDebounced(text);
  // Emptying the field needs no pause.
  const wanted = { ...filters, text: text && settledText };
  const query = useScreenQuery(['search', wanted], ({ search }) => search.find(wanted));
  const hasFilters = JSON.stringify(filters) !== JSON.stringify(NO_FILTERS);

  // The text is the last filter to go.
  const clear = () => (hasFilters ? setFilters(NO_FILTERS) : setText(''));

  function show(found) {
    if (!found) {
      return (
        <EmptyState
          icon="search"
          title="Find a moment"
          body="Search titles, notes, places and categories, or choose a filter above."
        />
      );
    }
    if (found.cards.length + found.categories.length === 0) {
      return (
        <EmptyState title="Nothing matches" body="Try fewer words, or fewer filters.">
          <Button label="Clear filters" onPress={clear} />
        </EmptyState>
      );
    }
    return <Results found={found} onClearFilters={hasFilters ? clear : null} />;
  }

  return (
    <Screen hasFields>
      <BackBar>
        <SearchBox
          label="Search moments"
          autoFocus={start !== 'filters'}
          value={text}
          onChangeText={setText}
        />
      </BackBar>
      <FilterBar
        filters={filters}
        onChange={(changes) => setFilters((current) => ({ ...current, ...changes }))}
      />
      <Loaded query={query}>{show}</Loaded>
    </Screen>
  );
}
