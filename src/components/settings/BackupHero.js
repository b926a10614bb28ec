import { router } from 'expo-router';
import { counted } from '../../utils/quantities';
import { describeAge } from '../../utils/time';
import Button from '../common/Button';
import HeroCard from '../common/HeroCard';
import Text from '../common/Text';

function describeChanges({ lastBackupAt, hasMoments, changed: { moments, categories } }) {
  const changes = [
    moments > 0 && counted(moments, 'moment'),
    categories > 0 && counted(categories, 'category', 'categories'),
  ]
    .filter(Boolean)
    .join(' and ');
  if (!lastBackupAt) {
    return hasMoments ? 'Your moments exist only on this phone' : 'Nothing to back up so far';
  }
  return `${changes || 'Nothing has'} changed since then`;
}

export default function BackupHero({ backup }) {
  return (
    <>
      <HeroCard
        overline="Last backup"
        title={backup.lastBackupAt ? describeAge(backup.lastBackupAt) : 'None yet'}
        detail={describeChanges(backup)}
      >
        <Button
          kind="onHero"
          icon="share-outline"
          label="Create backup"
          onPress={() => router.navigate('/backup')}
        />
      </HeroCard>
      <Text variant="meta" color="muted" centered>
        The phone’s own cloud backup leaves Heartwood out, so a backup file is your only second
        copy.
      </Text>
    </>
  );
}
