import dayjs from 'dayjs';

// A "when" is `{ occurredAt, tzOffsetMin }`: an instant in UTC, and the minutes east of UTC where
// it happened. A "wall clock" is what a clock there read, as YYYY-MM-DDTHH:mm:ss.

export const MINUTE_MS = 60_000;
export const FIRST_DAY = '1800-01-01';
export const LAST_DAY = '2200-12-31';

// Rounded, because the local mean times before about 1900 are not whole minutes.
const phoneOffsetAt = (date) => Math.round(0 - date.getTimezoneOffset());

export const nowIso = () => new Date().toISOString();

export function whenOnPhone(instant) {
  const date = new Date(instant);
  return { occurredAt: date.toISOString(), tzOffsetMin: phoneOffsetAt(date) };
}

export function whenFromWallClock(
  wallClock,
  tzOffsetMin = phoneOffsetAt(dayjs(wallClock).toDate()),
) {
  const instant = Date.parse(`${wallClock}Z`) - tzOffsetMin * MINUTE_MS;
  return { occurredAt: new Date(instant).toISOString(), tzOffsetMin };
}

/** A Date whose UTC fields are the wall clock. */
export const wallClockDate = ({ occurredAt, tzOffsetMin }) =>
  new Date(Date.parse(occurredAt) + tzOffsetMin * MINUTE_MS);

export const dayOf = (when) => wallClockDate(when).toISOString().slice(0, 10);
export const timeOf = (when) => wallClockDate(when).toISOString().slice(11, 16);
export const today = () => dayOf(whenOnPhone(Date.now()));

export const isPlanned = (when) => Date.parse(when.occurredAt) > Date.now();

/** A moment from another zone keeps its offset. One from the phone's zone follows summer time. */
export function rescheduled(when, { day = dayOf(when), time = timeOf(when) }) {
  const { occurredAt, tzOffsetMin } = when;
  if (day === dayOf(when) && time === timeOf(when)) return { occurredAt, tzOffsetMin };
  const fromPhoneZone = tzOffsetMin === phoneOffsetAt(new Date(occurredAt));
  return whenFromWallClock(`${day}T${time}:00`, fromPhoneZone ? undefined : tzOffsetMin);
}

/** Now, or just after `previous` if the clock went back. Merging relies on this. */
export const nowAfter = (previous) =>
  new Date(Math.max(Date.now(), Date.parse(previous) + 1)).toISOString();

export function describeAge(instant) {
  const days = dayjs().startOf('day').diff(dayjs(instant).startOf('day'), 'day');
  if (days <= 0) return 'Today';
  return days === 1 ? 'Yesterday' : `${days} days ago`;
}
