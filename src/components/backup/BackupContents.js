import { useDates } from '../../hooks/useDates';
import { useColors } from '../../theme';
import { sumOf } from '../../utils/lists';
import { counted, formatBytes } from '../../utils/quantities';
import { whenOnPhone } from '../../utils/time';
import { describeMedia } from '../common/describeMedia';
import Field from '../common/Field';
import Group from '../common/Group';
import HeroCard from '../common/HeroCard';
import Page from '../common/Page';
import Row from '../common/Row';

export default function BackupContents({ backup, onMerge, onReplace }) {
  const dates = useDates();
  const colors = useColors();
  const { moments, media, categories, places } = backup.data;
  const created = whenOnPhone(backup.createdAt);
  return (
    <Page>
      <HeroCard
        overline="This backup holds"
        title={counted(moments.length, 'moment')}
        detail={`Created ${dates.shortDay(created)}, ${dates.time(created)}`}
      />
      <Group>
        <Row
          icon="images-outline"
          title={describeMedia(media) || 'No media'}
          detail={formatBytes(sumOf(media, (item) => item.bytes))}
        />
        <Row
          icon="pricetags-outline"
          title={`${counted(categories.length, 'category', 'categories')}, ${counted(places.length, 'place')}`}
        />
      </Group>
      <Field label="How should it be restored?">
        <Group>
          <Row
            icon="git-merge-outline"
            title="Merge"
            detail="Adds what is new and keeps the later edit of each moment. Removes nothing."
            onPress={onMerge}
          />
          <Row
            icon="swap-horizontal"
            color={colors.danger}
            title="Replace all"
            detail="Erases what is on this phone first."
            onPress={onReplace}
          />
        </Group>
      </Field>
    </Page>
  );
}
