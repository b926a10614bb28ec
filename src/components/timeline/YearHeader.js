import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { GUTTER, MOTION, RADII, cardSurface, themedStyles } from '../../theme';
import { counted } from '../../utils/quantities';
import HeroBackdrop from '../common/HeroBackdrop';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';
import Text from '../common/Text';
import Thumbnail from '../common/Thumbnail';

const HEIGHT = 56;
const GAP = 10;
export const YEAR_ROW_HEIGHT = HEIGHT + GAP;

export default function YearHeader({ header, onToggle }) {
  const { year, count, collapsed, photos } = header;
  const styles = useStyles();

  const openness = useSharedValue(collapsed ? 0 : 1);
  useEffect(() => {
    openness.set(withTiming(collapsed ? 0 : 1, MOTION));
  }, [openness, collapsed]);
  const fade = useAnimatedStyle(() => ({ opacity: openness.get() }));
  const turn = useAnimatedStyle(() => ({ transform: [{ rotate: `${openness.get() * 180}deg` }] }));

  const moments = counted(count, 'moment');
  return (
    <Tappable
      testID="year-header"
      aria-label={`${year}, ${moments}`}
      aria-expanded={!collapsed}
      style={styles.header}
      onPress={() => onToggle(header)}
    >
      <View style={[StyleSheet.absoluteFill, styles.closed]} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.open, fade]}>
        <HeroBackdrop right={100} top={HEIGHT / 2} />
      </Animated.View>
      <View style={styles.words}>
        <Text
          variant="title"
          color={collapsed ? 'text' : 'onDark'}
          maxFontSizeMultiplier={1.3}
          style={styles.year}
        >
          {year}
        </Text>
        <Text
          variant="meta"
          color={collapsed ? 'muted' : 'onDarkMuted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {moments}
        </Text>
      </View>
      <View style={styles.photos}>
        {collapsed &&
          photos.map((photo) => (
            <View key={photo.id} style={styles.photoRim}>
              <Thumbnail item={photo} style={styles.photo} />
            </View>
          ))}
      </View>
      <Animated.View style={turn}>
        <Icon name="chevron-down" color={collapsed ? 'text' : 'onDark'} />
      </Animated.View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    height: HEIGHT,
    marginHorizontal: GUTTER,
    marginBottom: GAP,
    paddingLeft: 20,
    paddingRight: 18,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  closed: { ...cardSurface(colors), borderRadius: RADII.round },
  open: { borderRadius: RADII.round, overflow: 'hidden', backgroundColor: colors.heroStart },
  words: { flexShrink: 1, flexDirection: 'row', alignItems: 'baseline', gap: 10 },
  year: { flexShrink: 0 },
  // Photos that do not fit beside the count wrap out of sight.
  photos: {
    flex: 1,
    height: 34,
    paddingLeft: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  photoRim: {
    marginLeft: -10,
    padding: 2,
    borderRadius: RADII.round,
    backgroundColor: colors.card,
  },
  photo: { width: 30, height: 30, borderRadius: RADII.round },
}));
