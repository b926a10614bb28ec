import { File } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { shrinkPhoto } from './shrinkPhoto';

export const thumbnails = {
  photo: shrinkPhoto,

  async video(uri) {
    const frame = await getThumbnailAsync(uri, { time: 0 });
    try {
      return await shrinkPhoto(frame.uri);
    } finally {
      new File(frame.uri).delete();
    }
  },
};
