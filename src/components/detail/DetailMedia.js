import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../theme';
import IconButton from '../common/IconButton';
import MediaViewer from '../viewer/MediaViewer';
import PageCounter from '../viewer/PageCounter';
import ShareButton from '../viewer/ShareButton';

export default function DetailMedia({ moment }) {
  const { top } = useSafeAreaInsets();
  const [index, setIndex] = useState(0);
  const item = moment.media[index];
  const enlarge = () =>
    router.navigate({ pathname: '/viewer', params: { moment: moment.id, media: item.id } });

  return (
    <View style={styles.frame}>
      <MediaViewer
        items={moment.media}
        index={index}
        onIndexChange={setIndex}
        onEnlarge={enlarge}
      />
      <View style={[styles.tools, { top: top + 10 }]}>
        {item.kind !== 'audio' && (
          <IconButton
            label="View full screen"
            icon="expand-outline"
            kind="onPhoto"
            onPress={enlarge}
          />
        )}
        <ShareButton item={item} />
      </View>
      <View style={[styles.counter, item.kind !== 'photo' && styles.abovePlayer]}>
        <PageCounter index={index} count={moment.media.length} onIndexChange={setIndex} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1.05 },
  counter: { position: 'absolute', right: GUTTER, bottom: 4 },
  abovePlayer: { bottom: 70 },
  tools: {
    position: 'absolute',
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
});
