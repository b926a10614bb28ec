import { View } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { UNCATEGORISED } from '../../services/model';
import { RADII, cardSurface, themedStyles, tintOf } from '../../theme';
import { matchingLine } from '../../utils/highlight';
import CategoryTag from './CategoryTag';
import { describeCard } from './describeCard';
import Highlighted from './Highlighted';
import Icon from './Icon';
import IconDisc from './IconDisc';
import { openMoment } from './navigation';
import Tappable from './Tappable';
import Text from './Text';
import Thumbnail from './Thumbnail';

export const MOMENT_ROW_HEIGHT = 102;

/** A moment in brief, for search results and the map. */
export default function MomentRow({ card, words = [], underYearHeading, style }) {
  const styles = useStyles();
  const dates = useDates();
  const { icon, color } = card.category ?? UNCATEGORISED;
  const noteLine = matchingLine(card.note, words);
  return (
    <Tappable
      testID="moment-row"
      aria-label={describeCard(card, dates)}
      style={[styles.row, style]}
      onPress={() => openMoment(card.id)}
    >
      {card.cover ? (
        <Thumbnail item={card.cover} style={styles.picture} />
      ) : (
        <View style={[styles.picture, { backgroundColor: tintOf(color) }]}>
          <IconDisc icon={icon} color={color} solid />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="meta" color="muted" numberOfLines={2}>
          {underYearHeading ? dates.dayInYear(card) : dates.day(card)}
          {card.placeName && ' · '}
          {card.placeName && <Highlighted text={card.placeName} words={words} />}
        </Text>
        <Text variant="cardTitle">
          <Highlighted text={card.title} words={words} />
        </Text>
        {noteLine && (
          <Text variant="detail" color="muted" numberOfLines={2}>
            <Highlighted text={noteLine} words={words} />
          </Text>
        )}
        <View style={styles.tag}>
          <CategoryTag category={card.category} />
        </View>
      </View>
      {!underYearHeading && <Icon name="chevron-forward" color="muted" />}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    ...cardSurface(colors),
    minHeight: MOMENT_ROW_HEIGHT,
    padding: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADII.card,
  },
  picture: {
    width: 76,
    height: 76,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1, gap: 1 },
  tag: { marginTop: 5 },
}));
