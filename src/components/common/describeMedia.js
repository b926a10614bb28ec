import { MEDIA_NOUNS } from '../../services/model';
import { counted } from '../../utils/quantities';

/** "3 photos, 1 recording" */
export const describeMedia = (media) =>
  Object.entries(MEDIA_NOUNS)
    .map(([kind, noun]) => [media.filter((item) => item.kind === kind).length, noun])
    .filter(([count]) => count > 0)
    .map(([count, noun]) => counted(count, noun))
    .join(', ');
