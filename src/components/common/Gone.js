import Button from './Button';
import EmptyState from './EmptyState';
import { openTimeline } from './navigation';
import Screen from './Screen';

/** Where a link leads when what it pointed to is not there. */
export default function Gone({
  title = 'This moment is no longer here',
  body = 'It may have been deleted.',
}) {
  return (
    <Screen>
      <EmptyState title={title} body={body}>
        <Button label="Go to the timeline" onPress={openTimeline} />
      </EmptyState>
    </Screen>
  );
}
