import { ActivityIndicator, View } from 'react-native';
import { MEDIA_NOUNS } from '../../services/model';
import { present } from '../../store/overlays';
import { RADII, TOUCH, themedStyles, useColors } from '../../theme';
import { formatDuration } from '../../utils/quantities';
import Badge from '../common/Badge';
import Icon from '../common/Icon';
import ProgressBar from '../common/ProgressBar';
import Tappable from '../common/Tappable';
import Text from '../common/Text';
import Thumbnail from '../common/Thumbnail';
import MediaSheet from './MediaSheet';

const SIZE = 88;
// The phone reports no bytes while it copies, so progress goes by stage.
const PROGRESS = { waiting: 0, copying: 0.35, finishing: 0.8 };

export default function MediaTile({ item, number, isCover, onMakeCover, onRemove }) {
  const styles = useStyles();
  const colors = useColors();
  const name = `${MEDIA_NOUNS[item.kind]} ${number}`;

  async function open() {
    const choice = await present(MediaSheet, { item, isCover });
    if (choice === 'cover') onMakeCover();
    if (choice === 'remove') onRemove();
  }

  const face =
    item.kind === 'audio' ? (
      <View style={[styles.tile, styles.plain]}>
        <Icon name="mic" size={22} color="accent" />
        <Text variant="tag" color="accent" maxFontSizeMultiplier={1.3}>
          {formatDuration(item.durationMs)}
        </Text>
      </View>
    ) : (
      <Thumbnail item={item} style={styles.tile} />
    );

  return (
    <View>
      {item.stage ? (
        <View style={[styles.tile, styles.plain]}>
          <ActivityIndicator color={colors.accent} aria-hidden />
          <ProgressBar label={`Adding ${name}`} progress={PROGRESS[item.stage]} />
        </View>
      ) : (
        <Tappable aria-label={`Options for ${name}${isCover ? ', the cover' : ''}`} onPress={open}>
          {face}
          <View style={styles.badges}>
            {isCover && <Badge label="Cover" />}
            {item.kind === 'video' && <Badge icon="play" label={formatDuration(item.durationMs)} />}
          </View>
        </Tappable>
      )}
      <Tappable aria-label={`Remove ${name}`} style={styles.remove} onPress={onRemove}>
        <View style={styles.cross}>
          <Icon name="close" size={15} color="onDark" />
        </View>
      </Tappable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    width: SIZE,
    height: SIZE,
    borderRadius: RADII.field,
    backgroundColor: colors.accentTint,
  },
  plain: { padding: 14, paddingTop: 24, alignItems: 'center', justifyContent: 'space-evenly' },
  badges: { position: 'absolute', left: 6, bottom: 6, alignItems: 'flex-start', gap: 3 },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH,
    height: TOUCH,
    padding: 5,
    alignItems: 'flex-end',
  },
  cross: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.shade,
  },
}));
