import * as fc from 'fast-check';
import { resetPhone } from '../phone';
import { LISBON, REINE } from './fakePlaceService';
import { given, photo, recording, video } from './library';

const MAKERS = { photo, video, audio: recording };

export const word = fc.constantFrom(
  'café',
  'CAFE',
  'Łódź',
  'sun',
  'sunset',
  '北京',
  '🎂',
  '100%',
  'a_b',
  "it's",
  'rein',
  'mus',
);
export const day = fc.constantFrom(
  '1899-12-31',
  '1969-12-31',
  '1970-01-01',
  '2024-12-31',
  '2025-01-01',
  '2025-06-15',
);
export const mediaKind = fc.constantFrom(...Object.keys(MAKERS));
export const words = (minLength, maxLength) =>
  fc.array(word, { minLength, maxLength }).map((list) => list.join(' '));

// Few days and times, so that ties and the turn of the year are common.
const moment = fc.record({
  title: words(1, 3),
  note: fc.oneof(words(0, 3), fc.string({ unit: 'grapheme' })),
  at: fc.tuple(day, fc.constantFrom('00:00', '12:00', '23:59')).map((parts) => parts.join('T')),
  offset: fc.constantFrom(-720, -480, 0, 330, 840),
  category: fc.constantFrom(undefined, 'Music', 'Été'),
  place: fc.constantFrom(undefined, REINE, LISBON),
  media: fc.array(fc.tuple(mediaKind, fc.uint8Array({ minLength: 1, maxLength: 64 })), {
    maxLength: 3,
  }),
});

export const moments = (maxLength) => fc.array(moment, { maxLength, size: 'max' });

/** A new phone that holds the generated moments. */
export function phoneWith(generated) {
  resetPhone();
  return given(
    ...generated.map((each) => ({
      ...each,
      media: each.media.map(([kind, bytes]) => MAKERS[kind](bytes)),
    })),
  );
}

export const checkSeeded = (numRuns, property) => fc.assert(property, { seed: 20270107, numRuns });
