const USUAL_TYPES = { photo: 'image/jpeg', video: 'video/mp4' };

// The pickers give 0 or -1 for what they could not measure.
const measured = (value) => (value > 0 ? Math.round(value) : null);

/** What the image picker gave, in the app's terms. */
export function toAsset({ uri, type, mimeType, fileName, width, height, duration, exif }) {
  const kind = type === 'video' ? 'video' : 'photo';
  return {
    uri,
    kind,
    name: fileName,
    mimeType: mimeType || USUAL_TYPES[kind],
    width: measured(width),
    height: measured(height),
    durationMs: measured(duration),
    exif,
  };
}
