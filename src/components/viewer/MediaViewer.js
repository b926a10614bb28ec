import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useSize } from '../../hooks/useSize';
import { themedStyles } from '../../theme';
import AudioArt from './AudioArt';
import Pager from './Pager';
import Photo from './Photo';
import Player from './Player';
import Poster from './Poster';
import Unavailable from './Unavailable';
import ZoomablePhoto from './ZoomablePhoto';

/**
 * Swipes through photos, videos and recordings. With `onEnlarge` photos fill the frame; without it
 * they are shown whole, and zoom. Only the page in view of a screen in view has a player.
 */
export default function MediaViewer({ items, index, onIndexChange, onEnlarge }) {
  const styles = useStyles();
  const { media } = useServices();
  const isFocused = useIsFocused();
  const [size, onLayout] = useSize();
  const [zoomedId, setZoomedId] = useState(null);

  if (zoomedId && zoomedId !== items[index].id) setZoomedId(null);

  function renderPage(at) {
    const item = items[at];
    if (media.isMissing(item)) {
      return <Unavailable item={item} problem="is missing from this phone" />;
    }
    if (item.kind === 'photo') {
      return onEnlarge ? (
        <Photo item={item} onEnlarge={onEnlarge} />
      ) : (
        <ZoomablePhoto
          inView={at === index}
          item={item}
          frame={size}
          zoomed={zoomedId === item.id}
          onZoomChange={(zoomed) => setZoomedId(zoomed ? item.id : null)}
        />
      );
    }
    return (
      <>
        {item.kind === 'audio' ? <AudioArt /> : <Poster item={item} contentFit="contain" />}
        {at === index && isFocused && <Player item={item} />}
      </>
    );
  }

  return (
    <View testID="media-viewer" style={styles.stage} onLayout={onLayout}>
      {size && (
        <Pager
          width={size.width}
          count={items.length}
          index={index}
          enabled={!zoomedId}
          onIndexChange={onIndexChange}
          keyOf={(at) => items[at].id}
          renderPage={renderPage}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, backgroundColor: colors.stage },
}));
