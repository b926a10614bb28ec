import { ScrollView, StyleSheet, View } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { GUTTER } from '../../theme';
import { isPlanned } from '../../utils/time';
import BackBar from '../common/BackBar';
import CategoryTag from '../common/CategoryTag';
import Screen from '../common/Screen';
import Text from '../common/Text';
import PlaceCard from '../places/PlaceCard';
import DetailActions from './DetailActions';
import DetailMedia from './DetailMedia';
import UnderMedia from './UnderMedia';

export default function MomentDetail({ moment }) {
  const dates = useDates();
  const { media, category, place } = moment;

  const words = (
    <View style={styles.words}>
      <CategoryTag category={category} />
      <View style={styles.heading}>
        <Text variant="title" role="heading" selectable>
          {moment.title}
        </Text>
        <Text variant="detail" color="muted">
          {isPlanned(moment) && 'Planned for '}
          {dates.longDay(moment)} · {dates.time(moment)}
        </Text>
      </View>
      {moment.note.trim() !== '' && <Text selectable>{moment.note.trim()}</Text>}
      {place && (
        <PlaceCard
          place={place}
          category={category}
          photo={media.find((item) => item.kind === 'photo')}
        />
      )}
    </View>
  );

  return (
    <>
      {media.length > 0 ? (
        <UnderMedia
          media={<DetailMedia key={media.map((item) => item.id).join()} moment={moment} />}
        >
          {words}
        </UnderMedia>
      ) : (
        <Screen>
          <BackBar />
          <ScrollView tabIndex={0}>{words}</ScrollView>
        </Screen>
      )}
      <DetailActions moment={moment} />
    </>
  );
}

const styles = StyleSheet.create({
  words: { padding: GUTTER, paddingTop: 18, gap: 12 },
  heading: { marginTop: -2, gap: 3 },
});
