import { useLocalSearchParams } from 'expo-router';
import { useMoment } from '../../hooks/queries';
import { useGrid } from '../../hooks/useGrid';
import Loaded from '../common/Loaded';
import Text from '../common/Text';
import FullScreenViewer from './FullScreenViewer';
import MomentLink from './MomentLink';

function MomentViewer({ momentId, firstId }) {
  return (
    <Loaded query={useMoment(momentId)}>
      {(moment) => (
        <FullScreenViewer
          items={moment?.media ?? []}
          firstId={firstId}
          renderCaption={(_, index) => (
            <Text variant="label" color="onDark">
              {index + 1} / {moment.media.length}
            </Text>
          )}
        />
      )}
    </Loaded>
  );
}

function GridViewer({ firstId }) {
  const { query, showMore } = useGrid();
  return (
    <Loaded query={query}>
      {(tiles) => (
        <FullScreenViewer
          items={tiles}
          firstId={firstId}
          onNearEnd={showMore}
          renderCaption={(tile) => <MomentLink tile={tile} />}
        />
      )}
    </Loaded>
  );
}

/** Goes through one moment's media, or else through the grid. */
export default function ViewerScreen() {
  const { moment, media } = useLocalSearchParams();
  return moment ? (
    <MomentViewer momentId={moment} firstId={media} />
  ) : (
    <GridViewer firstId={media} />
  );
}
