import { delay } from '../../utils/waiting';

const REPORT_EVERY_MS = 100;

/** Gives the function to call with each chunk's size. It throws once `signal` is aborted. */
export function trackProgress(totalBytes, { onProgress, signal }) {
  let doneBytes = 0;
  let reportedAt = Date.now();

  return async function advance(bytes) {
    doneBytes += bytes;
    if (Date.now() - reportedAt >= REPORT_EVERY_MS) {
      onProgress?.(doneBytes / totalBytes);
      // zip.js never yields by itself, which would freeze the progress bar and Cancel.
      await delay(0);
      reportedAt = Date.now();
    }
    if (signal?.aborted) throw new Error('Cancelled');
  };
}
