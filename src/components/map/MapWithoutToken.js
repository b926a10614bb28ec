import { StyleSheet } from 'react-native';
import { GUTTER, LIST_END_SPACE } from '../../theme';
import { counted } from '../../utils/quantities';
import Notice from '../common/Notice';
import ScreenTitle from '../common/ScreenTitle';
import LocatedList from './LocatedList';

export default function MapWithoutToken({ points }) {
  return (
    <>
      <ScreenTitle title="Map" subtitle={`${counted(points.length, 'moment')} with a place`} />
      <Notice
        icon="map-outline"
        message="This build has no Mapbox token, so it cannot draw the map. Your places are all here."
        style={styles.notice}
      />
      <LocatedList ids={points.map((point) => point.id)} contentContainerStyle={styles.rows} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER, marginBottom: 10 },
  rows: { paddingHorizontal: GUTTER, paddingBottom: LIST_END_SPACE },
});
