export const DOCUMENTS = 'file:///app/documents/';
export const CACHE = 'file:///app/cache/';

const factorySettings = () => ({
  // What it holds.
  files: new Map(),
  database: null,
  mapPacks: [],
  // How it behaves.
  freeSpace: 1e12,
  online: true,
  denied: [],
  locationOn: true,
  position: { latitude: 55.95361, longitude: -3.11417 },
  nextPicked: [],
  pendingPicked: null,
  nextDocument: null,
  slowPicker: null,
  slowCopy: null,
  slowDatabase: null,
  // What the app did with it.
  asked: [],
  shared: [],
  haptics: [],
  mapboxCalls: [],
  players: new Set(),
  recorder: null,
  dateDialog: null,
  keptAwake: false,
  audioMode: null,
  steps: 0,
  fault: null,
});

/** The state behind the fake native modules in this folder. */
export const phone = factorySettings();

export function resetPhone() {
  phone.database?.closeAsync();
  Object.assign(phone, factorySettings());
}

/**
 * From the given file or database step on, plays a fault. An 'error' fails that step alone. A
 * 'full disk' fails every step that needs space, and after a 'kill' no step happens.
 */
export function failAt(stepNumber, kind) {
  phone.steps = 0;
  phone.fault = { stepNumber, kind };
}

export function step({ needsSpace }) {
  phone.steps += 1;
  if (!phone.fault || phone.steps < phone.fault.stepNumber) return;
  const { kind, stepNumber } = phone.fault;
  if (kind === 'kill') throw new Error('Killed');
  if (kind === 'full disk' && needsSpace) throw new Error('ENOSPC (No space left on device)');
  if (kind === 'error' && phone.steps === stepNumber) throw new Error('I/O error');
}

let lastName = 0;

/** Puts a file where pickers and recorders leave theirs. */
export function cacheFile(content) {
  lastName += 1;
  const uri = `${CACHE}temporary/${lastName}`;
  phone.files.set(uri, Buffer.from(content));
  return uri;
}

export const filesIn = (folder) =>
  [...phone.files.keys()]
    .filter((uri) => uri.startsWith(folder))
    .map((uri) => uri.slice(folder.length))
    .sort();

export const permission = (name) => async () => {
  phone.asked.push(name);
  return { granted: !phone.denied.includes(name) };
};
