import { memo } from 'react';
import { View } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { GUTTER, RADII, cardSurface, themedStyles } from '../../theme';
import { formatDuration } from '../../utils/quantities';
import { isPlanned } from '../../utils/time';
import Badge from '../common/Badge';
import CategoryTag from '../common/CategoryTag';
import { describeCard } from '../common/describeCard';
import { openMoment } from '../common/navigation';
import Tappable from '../common/Tappable';
import Text from '../common/Text';
import Thumbnail from '../common/Thumbnail';
import CardFact from './CardFact';
import DateRail from './DateRail';

function MomentCard({ card }) {
  const styles = useStyles();
  const dates = useDates();
  return (
    <Tappable
      testID="moment-card"
      aria-label={describeCard(card, dates)}
      style={styles.row}
      onPress={() => openMoment(card.id)}
    >
      <DateRail when={card} />
      <View style={styles.card}>
        {card.cover && (
          <View>
            <Thumbnail item={card.cover} style={styles.cover} />
            <View style={styles.badges}>
              {card.photos > 1 && <Badge icon="images" label={String(card.photos)} />}
              {card.videos > 0 && <Badge icon="videocam" />}
              {card.recordings > 0 && <Badge icon="mic" />}
            </View>
          </View>
        )}
        <View style={styles.words}>
          <Text variant="meta" color="muted">
            {dates.dayInYear(card)} · {dates.time(card)}
          </Text>
          <Text variant="cardTitle" numberOfLines={3}>
            {card.title}
          </Text>
          {!card.cover && card.note.trim() !== '' && (
            <Text variant="detail" color="muted" numberOfLines={2}>
              {card.note.trim()}
            </Text>
          )}
          <View style={styles.facts}>
            <CategoryTag category={card.category} />
            {isPlanned(card) && (
              <CardFact icon="hourglass-outline" label="Planned" color="accent" />
            )}
            {card.placeName && <CardFact icon="location-outline" label={card.placeName} />}
            {!card.cover && card.recordings > 0 && (
              <CardFact icon="mic" label={formatDuration(card.recordedMs)} />
            )}
          </View>
        </View>
      </View>
    </Tappable>
  );
}

export default memo(MomentCard);

const useStyles = themedStyles((colors) => ({
  row: { paddingLeft: 8, paddingRight: GUTTER, flexDirection: 'row', gap: 4 },
  card: {
    ...cardSurface(colors),
    flex: 1,
    marginBottom: 12,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  cover: { aspectRatio: 1.84 },
  badges: { position: 'absolute', right: 10, bottom: 10, flexDirection: 'row', gap: 5 },
  words: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 14, gap: 2 },
  facts: {
    marginTop: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 6,
  },
}));
