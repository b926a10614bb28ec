import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useThumbnail } from '../../hooks/useThumbnail';
import { themedStyles } from '../../theme';
import Icon from './Icon';

/** A photo's or video's thumbnail. `style` sizes it, so nothing moves when the picture arrives. */
export default function Thumbnail({ item, contentFit = 'cover', style }) {
  const styles = useStyles();
  const { uri, unavailable, onError } = useThumbnail(item);
  return (
    <View style={[styles.frame, style]} aria-hidden>
      {unavailable && (
        <Icon
          name={item.kind === 'video' ? 'videocam-outline' : 'image-outline'}
          size={22}
          color="muted"
        />
      )}
      {uri && (
        <Image
          testID="thumbnail"
          source={{ uri }}
          recyclingKey={item.id}
          contentFit={contentFit}
          // A disk cache would keep a second copy, also of what has been deleted.
          cachePolicy="memory"
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.divider,
    pointerEvents: 'none',
  },
}));
