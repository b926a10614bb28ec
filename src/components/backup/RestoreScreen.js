import { useEffect } from 'react';
import { useLongTask } from '../../hooks/useLongTask';
import { useServices } from '../../hooks/useServices';
import BackBar from '../common/BackBar';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';
import ChosenBackup from './ChosenBackup';
import Failure from './Failure';

export default function RestoreScreen() {
  const { restore, device } = useServices();
  const reading = useLongTask();

  useEffect(() => restore.releaseFile, [restore]);

  const pick = () =>
    reading.run(async () => {
      const uri = await device.picker.anyFile();
      return uri && restore.inspect(uri);
    });

  function step() {
    if (reading.result) return <ChosenBackup backup={reading.result} onPickAnother={pick} />;
    if (reading.error) {
      return (
        <Failure title="The file could not be read" error={reading.error}>
          <Button label="Choose another file" onPress={pick} />
        </Failure>
      );
    }
    return (
      <EmptyState
        title="Bring your moments back"
        body="Choose a Heartwood backup file. You will see what it holds before anything changes."
      >
        <Button
          icon="folder-open-outline"
          label="Choose a file"
          busy={reading.status === 'running'}
          onPress={pick}
        />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <BackBar title="Restore" />
      {step()}
    </Screen>
  );
}
