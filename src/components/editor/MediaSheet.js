import { StyleSheet, View } from 'react-native';
import { MEDIA_NOUNS } from '../../services/model';
import { RADII, useColors } from '../../theme';
import Group from '../common/Group';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import MediaViewer from '../viewer/MediaViewer';

/** Shows or plays one item of the strip. Closes with 'cover', 'remove' or nothing. */
export default function MediaSheet({ item, isCover, close }) {
  const colors = useColors();
  return (
    <Sheet title={`This ${MEDIA_NOUNS[item.kind]}`}>
      <View style={styles.preview}>
        <MediaViewer items={[item]} index={0} />
      </View>
      <Group>
        {!isCover && item.kind !== 'audio' && (
          <Row
            icon="star-outline"
            title="Make it the cover"
            mark={null}
            onPress={() => close('cover')}
          />
        )}
        <Row
          icon="trash-outline"
          color={colors.danger}
          title="Remove it"
          mark={null}
          onPress={() => close('remove')}
        />
      </Group>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 4 / 3, borderRadius: RADII.card, overflow: 'hidden' },
});
