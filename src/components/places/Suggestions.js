import { useScreenQuery } from '../../hooks/queries';
import { useDebounced } from '../../hooks/useDebounced';
import Loaded from '../common/Loaded';
import PlaceList from './PlaceList';

export default function Suggestions({ text, ...listProps }) {
  const settled = useDebounced(text);
  const query = useScreenQuery(['place suggestions', settled], ({ placeSearch }) =>
    placeSearch.suggest(settled),
  );
  return (
    <Loaded query={query}>
      {(places) => <PlaceList heading="Saved and recent" places={places} {...listProps} />}
    </Loaded>
  );
}
