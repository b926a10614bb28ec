import { useColors } from '../../theme';
import { Refusal, describeCause } from '../../utils/errors';
import EmptyState from '../common/EmptyState';

/** Why a backup or restore stopped. `title` is for a failure that the app did not foresee. */
export default function Failure({ title, error, children }) {
  const colors = useColors();
  const words =
    error instanceof Refusal
      ? { title: error.message, cause: error.detail }
      : { title, cause: describeCause(error) };
  return (
    <EmptyState
      icon="alert"
      color={colors.danger}
      title={words.title}
      body={`${words.cause}\n\nYour moments are as they were.`}
    >
      {children}
    </EmptyState>
  );
}
