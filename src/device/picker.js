import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { holdPicked } from './files';
import { toAsset } from './pickedAsset';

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
    return result.canceled ? null : holdPicked(result.assets[0].uri);
  },
};
