import { wallClockDate } from './time';

/** Functions that write a moment's own wall clock in the phone's manner. */
export function createDateFormats({ languageTag, uses24hourClock }) {
  // The year headers are Gregorian. Hermes on iOS takes a calendar only as part of the locale.
  const locale = `${languageTag.split('-u-')[0]}-u-ca-gregory`;

  function format(options) {
    let formatter; // Slow to build, so built on first use.
    return (when) => {
      formatter ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
      return formatter.format(wallClockDate(when));
    };
  }

  const shortDay = format({ day: 'numeric', month: 'short', year: 'numeric' });
  return {
    shortDay,
    calendarDay: (day) => shortDay({ occurredAt: `${day}T12:00:00Z`, tzOffsetMin: 0 }),
    dayOfMonth: (when) => String(wallClockDate(when).getUTCDate()),
    month: format({ month: 'short' }),
    dayInYear: format({ weekday: 'short', day: 'numeric', month: 'short' }),
    day: format({ weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' }),
    longDay: format({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }),
    time: format(
      uses24hourClock
        ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
        : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
    ),
  };
}
