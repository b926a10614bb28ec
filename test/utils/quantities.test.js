import { formatBytes, formatDuration } from '../../src/utils/quantities';

test.each([
  [1, '1 byte'],
  [1500, '1.5 KB'],
  [999_999, '1 MB'],
  [4_230_000_000, '4.2 GB'],
])('%i bytes are "%s"', (bytes, words) => {
  expect(formatBytes(bytes)).toBe(words);
});

test.each([
  [0, '0:00'],
  [67_900, '1:07'],
  [3_600_000, '60:00'],
])('%i ms are "%s"', (milliseconds, words) => {
  expect(formatDuration(milliseconds)).toBe(words);
});
