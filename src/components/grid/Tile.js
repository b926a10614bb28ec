import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { MEDIA_NOUNS } from '../../services/model';
import { formatDuration } from '../../utils/quantities';
import Badge from '../common/Badge';
import Tappable from '../common/Tappable';
import Thumbnail from '../common/Thumbnail';

function Tile({ tile }) {
  return (
    <Tappable
      testID="tile"
      aria-label={`${tile.title}, ${MEDIA_NOUNS[tile.kind]}`}
      onPress={() => router.navigate({ pathname: '/viewer', params: { media: tile.id } })}
    >
      <Thumbnail item={tile} style={styles.picture} />
      {tile.kind === 'video' && (
        <Badge icon="play" label={formatDuration(tile.durationMs)} style={styles.badge} />
      )}
    </Tappable>
  );
}

export default memo(Tile);

const styles = StyleSheet.create({
  picture: { aspectRatio: 1 },
  badge: { position: 'absolute', right: 6, bottom: 6 },
});
