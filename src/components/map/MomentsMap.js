import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { present } from '../../store/overlays';
import { GUTTER, LIST_END_SPACE, SHADOW } from '../../theme';
import IconButton from '../common/IconButton';
import Notice from '../common/Notice';
import ClusterList from './ClusterList';
import ClusterMarker from './ClusterMarker';
import FramedMap from './FramedMap';
import LocatedMoment from './LocatedMoment';
import MomentMarker from './MomentMarker';
import SavedAreasSheet from './SavedAreasSheet';

export default function MomentsMap({ points }) {
  const online = useOnline();
  const [hasTiles, setHasTiles] = useState(true);
  const [tappedIds, setTappedIds] = useState([]);
  // A tapped moment may since have lost its place, or been deleted.
  const selectedIds = useMemo(() => {
    const tapped = new Set(tappedIds);
    return points.filter((point) => tapped.has(point.id)).map((point) => point.id);
  }, [tappedIds, points]);
  const [framing, setFraming] = useState(0);
  const view = useRef(null);
  const deselect = () => setTappedIds([]);
  const soleId = selectedIds.length === 1 ? selectedIds[0] : null;

  return (
    <>
      <FramedMap
        key={framing}
        interactive
        points={points}
        renderPoint={(id) => (
          <MomentMarker id={id} selected={id === soleId} onPress={() => setTappedIds([id])} />
        )}
        Cluster={ClusterMarker}
        onListCluster={setTappedIds}
        onPress={deselect}
        onTilesChange={setHasTiles}
        onViewChange={(next) => {
          view.current = next;
        }}
      />
      <View style={styles.top}>
        {!(online && hasTiles) && (
          <Notice
            icon="cloud-offline-outline"
            message={`${online ? 'The map did not load' : 'You’re offline'}. Your moments are still in place.`}
          />
        )}
        <IconButton
          label="Offline maps"
          icon="download-outline"
          style={styles.tool}
          onPress={() => present(SavedAreasSheet, { view: view.current })}
        />
        <IconButton
          label="Zoom out to your places"
          icon="scan-outline"
          style={styles.tool}
          onPress={() => setFraming(framing + 1)}
        />
      </View>
      <View style={styles.bottom}>
        {soleId && <LocatedMoment id={soleId} style={styles.floating} />}
        {selectedIds.length > 1 && <ClusterList ids={selectedIds} onClose={deselect} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  top: { padding: GUTTER, paddingTop: 12, gap: 10, pointerEvents: 'box-none' },
  tool: { alignSelf: 'flex-end' },
  // Above the "+" button, and above Mapbox's logo and credit, which must stay uncovered.
  bottom: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: LIST_END_SPACE,
    pointerEvents: 'box-none',
  },
  floating: { boxShadow: SHADOW },
});
