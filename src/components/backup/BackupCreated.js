import { useScreenQuery } from '../../hooks/queries';
import { groupBy } from '../../utils/lists';
import { counted } from '../../utils/quantities';
import BottomBar from '../common/BottomBar';
import Button from '../common/Button';
import { describeMedia } from '../common/describeMedia';
import Field from '../common/Field';
import Group from '../common/Group';
import HeroCard from '../common/HeroCard';
import Page from '../common/Page';
import Row from '../common/Row';
import BackupFile from './BackupFile';

const MOST_LOSSES_LISTED = 100;

export default function BackupCreated({ missing, onDone }) {
  const { data: status } = useScreenQuery(['backup status'], ({ backups }) => backups.status());
  const losses = [...groupBy(missing, (item) => item.title)];
  return (
    <>
      <Page>
        <HeroCard
          overline="Backup created"
          title="Now keep it elsewhere"
          detail="Heartwood cannot tell whether the file was saved. Check that it reached a computer, a drive or another phone."
        />
        {status?.file && <BackupFile file={status.file} />}
        {missing.length > 0 && (
          <Field
            label="Missing from this phone, so left out"
            hint={counted(missing.length, 'file')}
          >
            <Group>
              {losses.slice(0, MOST_LOSSES_LISTED).map(([title, items]) => (
                <Row
                  key={title}
                  icon="alert-circle-outline"
                  title={title}
                  detail={describeMedia(items)}
                />
              ))}
            </Group>
          </Field>
        )}
      </Page>
      <BottomBar>
        <Button label="Done" onPress={onDone} />
      </BottomBar>
    </>
  );
}
