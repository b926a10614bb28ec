import { MAX_MEDIA } from '../../services/model';
import { counted, formatNumber, quoteSome } from '../../utils/quantities';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import { openTimeline } from '../common/navigation';

function describeMerge({ added, updated, kept, recovered, overfull }) {
  return [
    `${counted(added, 'moment')} added, ${formatNumber(updated)} updated and ${formatNumber(kept)} kept.`,
    recovered > 0 && `${counted(recovered, 'missing file')} came back.`,
    overfull.length > 0 &&
      `Kept as on this phone, because merging would pass ${MAX_MEDIA} media items: ${quoteSome(overfull)}.`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

export default function Restored({ summary }) {
  const words =
    summary.mode === 'merge'
      ? { title: 'Backup merged', body: describeMerge(summary) }
      : {
          title: 'Backup restored',
          body: `This phone now holds ${counted(summary.added, 'moment')}.`,
        };
  return (
    <EmptyState icon="checkmark" {...words}>
      <Button label="Go to the timeline" onPress={openTimeline} />
    </EmptyState>
  );
}
