import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import { openNewMoment, openRestore } from '../common/navigation';
import TextButton from '../common/TextButton';

export default function EmptyTimeline({ category }) {
  if (category) {
    return (
      <EmptyState
        icon={category.icon}
        color={category.color}
        title="Nothing here yet"
        body="Moments in this category will appear here."
      >
        <Button label="Record a moment" onPress={() => openNewMoment(category)} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title="No moments yet"
      body="A first step, a trip, an ordinary Tuesday. Whatever you keep stays on this phone."
    >
      <Button label="Record your first moment" onPress={openNewMoment} />
      <TextButton label="Restore from a backup" onPress={openRestore} />
    </EmptyState>
  );
}
