import { createDateFormats } from '../../src/utils/dateFormats';
import {
  dayOf,
  describeAge,
  nowAfter,
  rescheduled,
  timeOf,
  whenFromWallClock,
} from '../../src/utils/time';

// The phone is in Berlin.
const NEW_YEARS_EVE_IN_LOS_ANGELES = whenFromWallClock('2024-12-31T23:30:00', -480);

test.each([
  ['summer', '2025-07-01T12:00:00', { occurredAt: '2025-07-01T10:00:00.000Z', tzOffsetMin: 120 }],
  ['winter', '2025-01-01T12:00:00', { occurredAt: '2025-01-01T11:00:00.000Z', tzOffsetMin: 60 }],
])('a date in %s gets the offset that the phone’s zone had then', (_, wallClock, when) => {
  expect(whenFromWallClock(wallClock)).toEqual(when);
});

test.each(['1800-01-01', '1952-06-14', '2200-12-31'])('%s keeps its wall clock', (day) => {
  const when = whenFromWallClock(`${day}T00:05:00`);
  expect([dayOf(when), timeOf(when)]).toEqual([day, '00:05']);
});

test('rescheduling a moment from another zone keeps its offset', () => {
  expect(rescheduled(NEW_YEARS_EVE_IN_LOS_ANGELES, { time: '22:00' })).toEqual({
    occurredAt: '2025-01-01T06:00:00.000Z',
    tzOffsetMin: -480,
  });
});

test('rescheduling a moment from the phone’s zone follows summer time', () => {
  const winter = whenFromWallClock('2025-01-01T12:00:00');
  expect(rescheduled(winter, { day: '2025-07-01' }).tzOffsetMin).toBe(120);
});

test('picking the same time again keeps the seconds', () => {
  const when = whenFromWallClock('2025-01-01T12:00:42');
  expect(rescheduled(when, { time: '12:00' })).toEqual(when);
});

test('an edit is later than the last one even if the clock went back', () => {
  expect(nowAfter('2190-01-01T00:00:00.000Z')).toBe('2190-01-01T00:00:00.001Z');
});

test.each([
  [0, 'Today'],
  [1, 'Yesterday'],
  [12, '12 days ago'],
])('%i days back is "%s"', (days, words) => {
  const then = new Date();
  then.setDate(then.getDate() - days);
  expect(describeAge(then.toISOString())).toBe(words);
});

test.each([
  ['en-GB', true, /^31 Dec 2024 23:30$/],
  ['en-US', false, /^Dec 31, 2024 11:30\sPM$/],
  ['en-US', true, /^Dec 31, 2024 23:30$/],
  ['th-TH', true, /2024 23:30$/],
])(
  'a phone in %s (24-hour: %s) shows the moment’s own wall clock',
  (languageTag, uses24hourClock, expected) => {
    const dates = createDateFormats({ languageTag, uses24hourClock });
    const when = NEW_YEARS_EVE_IN_LOS_ANGELES;
    expect(`${dates.shortDay(when)} ${dates.time(when)}`).toMatch(expected);
  },
);
