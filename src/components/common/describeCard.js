import { UNCATEGORISED } from '../../services/model';
import { counted } from '../../utils/quantities';
import { isPlanned } from '../../utils/time';

/** What a screen reader says for a moment in a list. */
export function describeCard(card, dates) {
  return [
    card.title,
    isPlanned(card) && 'Planned',
    dates.longDay(card),
    dates.time(card),
    (card.category ?? UNCATEGORISED).name,
    card.placeName,
    card.photos > 0 && counted(card.photos, 'photo'),
    card.videos > 0 && counted(card.videos, 'video'),
    card.recordings > 0 && counted(card.recordings, 'recording'),
  ]
    .filter(Boolean)
    .join(', ');
}
