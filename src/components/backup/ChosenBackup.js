import { useLongTask } from '../../hooks/useLongTask';
import { useServices } from '../../hooks/useServices';
import { counted } from '../../utils/quantities';
import Button from '../common/Button';
import { confirm } from '../common/Dialog';
import BackupContents from './BackupContents';
import Failure from './Failure';
import Restored from './Restored';
import Working from './Working';

/** The steps of a restore, once its file has passed the first checks. */
export default function ChosenBackup({ backup, onPickAnother }) {
  const { restore } = useServices();
  const task = useLongTask();
  const start = (mode) =>
    task.run(async (watch) => ({ mode, ...(await restore[mode](backup, watch)) }));

  async function replace() {
    const sure = await confirm({
      title: 'Replace everything?',
      body:
        backup.momentsOnPhone === 0
          ? 'There are no moments on this phone to erase. The backup’s categories and settings take the place of any here.'
          : `This erases the ${counted(backup.momentsOnPhone, 'moment')} on this phone, and all media and categories, and puts the backup in their place. It cannot be undone.`,
      action: 'Erase and replace',
    });
    if (sure) await start('replace');
  }

  if (task.status === 'running') return <Working title="Restoring your moments" task={task} />;
  if (task.status === 'done') return <Restored summary={task.result} />;
  if (task.status === 'failed') {
    return (
      <Failure title="The backup could not be restored" error={task.error}>
        <Button label="Choose a file" onPress={onPickAnother} />
      </Failure>
    );
  }
  return <BackupContents backup={backup} onMerge={() => start('merge')} onReplace={replace} />;
}
