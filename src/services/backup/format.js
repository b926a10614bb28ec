import { Refusal } from '../../utils/errors';
import { formatBytes, formatNumber } from '../../utils/quantities';

export const FORMAT_VERSION = 1;
export const MANIFEST_ENTRY = 'manifest.json';
export const DATA_ENTRY = 'data.json';

const MAX_DATA_BYTES = 200_000_000;
const MAX_ENTRIES = 500_000;

export const damaged = (detail, cause) => new Refusal('The file is damaged', { detail, cause });

export const notABackup = (cause) =>
  new Refusal('This is not a Heartwood backup', {
    detail: 'A backup is a zip file with a name such as heartwood-2027-01-07.zip.',
    cause,
  });

export function checkDataSize(bytes) {
  if (bytes <= MAX_DATA_BYTES) return;
  throw new Refusal('The backup’s data is over the limit', {
    detail: `Its text comes to ${formatBytes(bytes)}, and the limit is ${formatBytes(MAX_DATA_BYTES)}.`,
  });
}

export function checkEntryCount(count) {
  if (count <= MAX_ENTRIES) return;
  throw new Refusal('The backup has too many files', {
    detail: `It has ${formatNumber(count)}, and the limit is ${formatNumber(MAX_ENTRIES)}.`,
  });
}

/** Where a media item goes under `id`, in an archive or in the documents folder. */
export const mediaPath = (id, { fileUri }) => `media/${id}.${fileUri.split('.').pop()}`;
