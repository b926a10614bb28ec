import { ScrollView, StyleSheet, View } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { GUTTER } from '../../theme';
import { isPlanned } from '../../utils/time';
import BackBar from '../common/BackBar';
import CategoryTag from '../common/CategoryTag';
import Screen from '../common/Screen';
import Text from '../common/Text';
import PlaceCard from '../places/PlaceCard';
import BackOverPhoto from './BackOverPhoto';
import DetailActions from './DetailActions';
import DetailMedia from './DetailMedia';

export default function MomentDetail({ moment }) {
  const dates = useDates();
  const { media, category, place } = moment;
  const hasMedia = media.length > 0;

  const body = (
    <>
      <ScrollView tabIndex={0}>
        {hasMedia && <DetailMedia key={media.map((item) => item.id).join()} moment={moment} />}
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
      </ScrollView>
      <DetailActions moment={moment} />
    </>
  );

  return hasMedia ? (
    <>
      {body}
      <BackOverPhoto />
    </>
  ) : (
    <Screen>
      <BackBar />
      {body}
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { padding: GUTTER, paddingTop: 18, gap: 12 },
  heading: { marginTop: -2, gap: 3 },
});
