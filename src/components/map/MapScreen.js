import { useScreenQuery } from '../../hooks/queries';
import { useDevice } from '../../hooks/useServices';
import AddButton from '../common/AddButton';
import EmptyState from '../common/EmptyState';
import Loaded from '../common/Loaded';
import Screen from '../common/Screen';
import ScreenTitle from '../common/ScreenTitle';
import MapWithoutToken from './MapWithoutToken';
import MomentsMap from './MomentsMap';

export default function MapScreen() {
  const { maps } = useDevice();
  const query = useScreenQuery(['map points'], ({ map }) => map.points());

  function show(points) {
    if (points.length > 0) {
      return maps ? <MomentsMap points={points} /> : <MapWithoutToken points={points} />;
    }
    return (
      <>
        <ScreenTitle title="Map" />
        <EmptyState
          title="No places yet"
          body="Give a moment a place, and it will appear here on the map."
        />
      </>
    );
  }

  return (
    <Screen>
      <Loaded query={query}>{show}</Loaded>
      <AddButton />
    </Screen>
  );
}
