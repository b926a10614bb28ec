import { format } from 'node:util';

let warnings;
let allowed;

export function watchConsole() {
  warnings = [];
  allowed = null;
  const keep = (...parts) => warnings.push(format(...parts));
  jest.spyOn(console, 'warn').mockImplementation(keep);
  jest.spyOn(console, 'error').mockImplementation(keep);
}

/** For a test that provokes a problem which the app logs. */
export function allowWarnings(pattern) {
  allowed = pattern;
}

export function expectNoWarnings() {
  expect(warnings.filter((warning) => !allowed?.test(warning))).toEqual([]);
}
