import { usePreventRemove } from 'expo-router/react-navigation';
import { useDevice } from '../../hooks/useServices';
import { showError } from '../../store/toast';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import ProgressBar from '../common/ProgressBar';
import Text from '../common/Text';

/** A running backup or restore. It holds the screen, so that nothing is edited meanwhile. */
export default function Working({ title, task }) {
  const { useKeepAwake } = useDevice();
  useKeepAwake();
  usePreventRemove(true, () => showError('Wait for this to finish, or tap Cancel.'));
  return (
    <EmptyState title={title} body="Keep Heartwood open until it is done.">
      <ProgressBar label={title} progress={task.progress} />
      <Text variant="label" color="muted" centered aria-hidden>
        {Math.floor(task.progress * 100)}%
      </Text>
      <Button kind="secondary" label="Cancel" onPress={task.cancel} />
    </EmptyState>
  );
}
