import { useDates } from '../../hooks/useDates';
import { RADII, themedStyles } from '../../theme';
import { openMoment } from '../common/navigation';
import Tappable from '../common/Tappable';
import Text from '../common/Text';

export default function MomentLink({ tile }) {
  const styles = useStyles();
  const dates = useDates();
  return (
    <Tappable
      role="link"
      aria-label={`Open the moment ${tile.title}`}
      style={styles.link}
      onPress={() => openMoment(tile.momentId)}
    >
      <Text variant="strong" color="onDark" numberOfLines={1} centered maxFontSizeMultiplier={1.4}>
        {tile.title}
      </Text>
      <Text
        variant="meta"
        color="onDarkMuted"
        numberOfLines={1}
        centered
        maxFontSizeMultiplier={1.4}
      >
        {dates.shortDay(tile)} · Open
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  link: {
    flex: 1,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.sheet,
    backgroundColor: colors.heroStart,
  },
}));
