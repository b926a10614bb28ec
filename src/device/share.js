import { shareAsync } from 'expo-sharing';

// Android rejects a second request while its sheet is opening, as a double tap would make.
const DOUBLE_TAP_MS = 1000;

export function createShare() {
  let lastOpenedAt = 0;
  return async function share(uri, mimeType) {
    if (Math.abs(Date.now() - lastOpenedAt) < DOUBLE_TAP_MS) return;
    lastOpenedAt = Date.now();
    await shareAsync(uri, { mimeType });
    lastOpenedAt = 0;
  };
}
