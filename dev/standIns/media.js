import { parse } from 'exifr/dist/lite.esm.js';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { toAsset } from '../../src/device/pickedAsset';
import { nameOf } from './files';

// In a browser the picker gives no EXIF, and counts in seconds.
async function asOnAPhone(picked) {
  const tags =
    picked.mimeType === 'image/jpeg' &&
    picked.width > 0 &&
    (await parse(picked.file, { reviveValues: false }));
  const exif = tags ? { ...tags, GPSLatitude: tags.latitude, GPSLongitude: tags.longitude } : null;
  return toAsset({ ...picked, exif, duration: picked.duration * 1000 });
}

async function pick(pickerOptions) {
  const { assets } = await launchImageLibraryAsync(pickerOptions);
  return Promise.all((assets ?? []).map(asOnAPhone));
}

export const picker = {
  recover: async () => [],
  anyFile: async () => (await getDocumentAsync({ base64: false })).assets?.[0].uri,
  fromLibrary: () => pick({ mediaTypes: ['images', 'videos'], allowsMultipleSelection: true }),
  fromCamera: (kind) => pick({ mediaTypes: [kind === 'video' ? 'videos' : 'images'] }),
};

export async function videoThumbnail(uri) {
  const video = Object.assign(document.createElement('video'), { src: uri, currentTime: 0.01 });
  await new Promise((resolve, reject) => {
    video.onseeked = resolve;
    video.onerror = () => reject(new Error(video.error.message));
  });
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d').drawImage(video, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
}

export async function share(uri) {
  Object.assign(document.createElement('a'), { href: uri, download: nameOf(uri) }).click();
}
