import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../../hooks/useGoBack';
import { useSize } from '../../hooks/useSize';
import { GUTTER, TOUCH, themedStyles, useColors } from '../../theme';
import BackBar from '../common/BackBar';
import IconButton from '../common/IconButton';

/** A page that starts with `media` under the status bar, and gets a solid bar once that has gone. */
export default function UnderMedia({ media, children }) {
  const styles = useStyles();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const [mediaSize, onLayout] = useSize();
  const [isPastMedia, setIsPastMedia] = useState(false);
  const followScroll = ({ nativeEvent }) =>
    setIsPastMedia(nativeEvent.contentOffset.y + top + TOUCH > mediaSize?.height);

  return (
    <>
      <ScrollView testID="detail" tabIndex={0} onScroll={followScroll} scrollEventThrottle={32}>
        <View onLayout={onLayout}>{media}</View>
        {children}
      </ScrollView>
      {isPastMedia ? (
        <View style={[styles.top, styles.solid, { paddingTop: top }]}>
          <BackBar />
        </View>
      ) : (
        <>
          {isFocused && <StatusBar style="light" />}
          <LinearGradient
            colors={[colors.shade, 'transparent']}
            style={[styles.top, styles.shade, { height: top * 1.4 }]}
          />
          <IconButton
            label="Back"
            icon="chevron-back"
            kind="onPhoto"
            style={[styles.back, { top: top + 10 }]}
            onPress={goBack}
          />
        </>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  top: { position: 'absolute', top: 0, left: 0, right: 0 },
  solid: { backgroundColor: colors.page },
  shade: { pointerEvents: 'none' },
  back: { position: 'absolute', left: GUTTER },
}));
