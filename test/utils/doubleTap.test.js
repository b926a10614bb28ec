import { createDoubleTapGuard } from '../../src/utils/doubleTap';

test.each([
  ['another control under the same finger', {}, true],
  ['the same control', { target: 'Replace all' }, false],
  ['another control elsewhere', { y: 500 }, false],
  ['another control after a pause', { at: 1600 }, false],
  ['another control by screen reader', { x: undefined, y: undefined }, false],
])('a second tap on %s (%j) is stray: %s', (_, second, isStray) => {
  const isStraySecondTap = createDoubleTapGuard();
  isStraySecondTap({ target: 'Replace all', x: 100, y: 400, at: 1000 });
  expect(isStraySecondTap({ target: 'Erase', x: 104, y: 403, at: 1150, ...second })).toBe(isStray);
});
