import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import Unavailable from './Unavailable';

/** A photo at full quality, with its thumbnail standing in while it loads. */
export default function Original({ item, style, ...imageProps }) {
  const { media } = useServices();
  const [failed, setFailed] = useState(false);
  return (
    <View style={[styles.frame, style]}>
      {failed ? (
        <Unavailable item={item} problem="cannot be shown on this phone" />
      ) : (
        <Image
          accessible
          accessibilityLabel="Photo"
          source={{ uri: media.uriOf(item.fileUri) }}
          placeholder={item.thumbUri && { uri: media.uriOf(item.thumbUri) }}
          placeholderContentFit={imageProps.contentFit}
          cachePolicy="none"
          onError={() => setFailed(true)}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
});
