import { cacheFile, phone } from '.';

// A fake picture is text. One that starts with "corrupt" cannot be decoded, and one that starts
// with "small" is 400 pixels wide.
function decode(uri) {
  const content = phone.files.get(uri).toString();
  if (content.startsWith('corrupt')) throw new Error('Could not decode');
  return content;
}

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri) => ({
      resize({ width }) {
        this.width = width;
        return this;
      },
      async renderAsync() {
        const content = decode(uri);
        const width = this.width ?? (content.startsWith('small') ? 400 : 4000);
        return {
          width,
          release() {},
          saveAsync: async () => ({ uri: cacheFile(`${content} at ${width}`) }),
        };
      },
      release() {},
    }),
  },
};

export const videoThumbnails = {
  getThumbnailAsync: async (uri) => ({ uri: cacheFile(`frame of ${decode(uri)}`) }),
};
