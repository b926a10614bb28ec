import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

const USUAL_TYPES = { photo: 'image/jpeg', video: 'video/mp4' };

export function toAsset({ uri, type, mimeType, fileName, width, height, duration, exif }) {
  const kind = type === 'video' ? 'video' : 'photo';
  // The pickers give 0 or -1 for what they could not measure.
  const measured = (value) => (value > 0 ? Math.round(value) : null);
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

const assetsOf = (result) => (result?.assets ?? []).map(toAsset);

export const picker = {
  /** The system's own picker, which needs no permission. */
  async fromLibrary(limit) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
      exif: true,
      // JPEG rather than HEIC, so that a shared backup opens anywhere.
      preferredAssetRepresentationMode: 'compatible',
    });
    return assetsOf(result);
  },

  /** One kind at a time: given both, Android's camera takes only photos. */
  async fromCamera(kind, maxDurationMs) {
    const result = await ImagePicker.launchCameraAsync({
      mediaTypes: [kind === 'video' ? 'videos' : 'images'],
      videoMaxDuration: maxDurationMs / 1000,
      exif: true,
    });
    return assetsOf(result);
  },

  /** What was picked while Android had destroyed the app. */
  async recover() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result?.code) throw new Error(result.message);
    return assetsOf(result);
  },

  /** The address of a file, or null. Any type is allowed, since some pickers hide zips otherwise. */
  async anyFile() {
    const result = await DocumentPicker.getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: false,
    });
    return result.canceled ? null : result.assets[0].uri;
  },
};
