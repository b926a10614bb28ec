import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import Poster from './Poster';
import Unavailable from './Unavailable';

/** A photo at full quality, with its thumbnail standing in while it loads. */
export default function Original({ item, contentFit, style, onLoad }) {
  const { media } = useServices();
  const [failed, setFailed] = useState(false);
  return (
    <View style={[styles.frame, style]}>
      {/* Not as the image's placeholder, which is always cached on disk and would outlive a delete. */}
      <Poster item={item} contentFit={contentFit} />
      {failed ? (
        <Unavailable item={item} problem="cannot be shown on this phone" />
      ) : (
        <Image
          accessible
          accessibilityLabel="Photo"
          source={{ uri: media.uriOf(item.fileUri) }}
          contentFit={contentFit}
          cachePolicy="none"
          onError={() => setFailed(true)}
          style={StyleSheet.absoluteFill}
          onLoad={onLoad}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
});
