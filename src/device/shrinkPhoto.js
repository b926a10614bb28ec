import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const THUMBNAIL_WIDTH = 1080;

/** Writes an upright JPEG, at most 1,080 pixels wide, to the cache and gives its address. */
export async function shrinkPhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  let full;
  let shrunk;
  try {
    full = await context.renderAsync();
    if (full.width > THUMBNAIL_WIDTH) {
      shrunk = await context.resize({ width: THUMBNAIL_WIDTH }).renderAsync();
    }
    const saved = await (shrunk ?? full).saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    return saved.uri;
  } finally {
    shrunk?.release();
    full?.release();
    context.release();
  }
}
