import { useEffect, useEffectEvent } from 'react';
import { useGoBack } from '../../hooks/useGoBack';
import { useLongTask } from '../../hooks/useLongTask';
import { useServices } from '../../hooks/useServices';
import { attempt } from '../../store/toast';
import BackBar from '../common/BackBar';
import Button from '../common/Button';
import Screen from '../common/Screen';
import BackupCreated from './BackupCreated';
import Failure from './Failure';
import Working from './Working';

export default function BackupScreen() {
  const { backups } = useServices();
  const goBack = useGoBack();
  const task = useLongTask();
  const create = () => task.run(backups.create);

  const moveOn = useEffectEvent((status) => {
    if (status === 'idle') create();
    if (status === 'cancelled') goBack();
    if (status === 'done') attempt('share the backup', backups.share);
  });
  useEffect(() => moveOn(task.status), [task.status]);

  return (
    <Screen>
      <BackBar title="Backup" />
      {task.status === 'running' && <Working title="Creating your backup" task={task} />}
      {task.status === 'done' && <BackupCreated missing={task.result.missing} onDone={goBack} />}
      {task.status === 'failed' && (
        <Failure title="The backup could not be created" error={task.error}>
          <Button label="Try again" onPress={create} />
        </Failure>
      )}
    </Screen>
  );
}
