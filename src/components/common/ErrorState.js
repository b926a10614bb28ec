import { useColors } from '../../theme';
import { describeCause } from '../../utils/errors';
import Button from './Button';
import EmptyState from './EmptyState';

export default function ErrorState({ title, error, retry }) {
  const colors = useColors();
  return (
    <EmptyState
      icon="alert"
      color={colors.danger}
      title={title}
      body={`${describeCause(error)}\n\nNothing has been changed or erased.`}
    >
      <Button label="Try again" onPress={retry} />
    </EmptyState>
  );
}
