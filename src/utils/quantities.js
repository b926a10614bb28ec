const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];
const numbers = new Intl.NumberFormat('en-GB');

export const formatNumber = (number) => numbers.format(number);

export const counted = (count, one, many = `${one}s`) =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

/** In powers of 1,000, as the phone's own storage screen counts. */
export function formatBytes(bytes) {
  if (bytes < 1000) return counted(bytes, 'byte');
  let amount = bytes / 1000;
  let unit = 0;
  while (amount >= 999.5 && unit < BYTE_UNITS.length - 1) {
    amount /= 1000;
    unit += 1;
  }
  return `${Number(amount.toFixed(amount < 100 ? 1 : 0))} ${BYTE_UNITS[unit]}`;
}

export function formatDuration(milliseconds) {
  const seconds = Math.floor(milliseconds / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** “A”, “B”, “C” and 4 more */
export function quoteSome(names, most = 10) {
  const quoted = names
    .slice(0, most)
    .map((name) => `“${name}”`)
    .join(', ');
  return names.length > most ? `${quoted} and ${formatNumber(names.length - most)} more` : quoted;
}
