import exifr from 'exifr/dist/lite.umd';

import { writeCacheBlob } from './fileStore';
import { loadImage, loadVideo } from './mediaElements';

const chooseFiles = ({ accept, multiple }) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });

const copyIntoCache = async (file) => ({
  uri: await writeCacheBlob('Picker', encodeURIComponent(file.name.split('.').pop()), file),
  name: file.name,
  sizeBytes: file.size,
  mimeType: file.type || null,
});

// expo-image-picker reports dates as EXIF strings and coordinates as decimal degrees.
const readExif = async (file) => {
  const tags = await exifr.parse(file, { reviveValues: false }).catch(() => null);
  return tags ? { ...tags, GPSLatitude: tags.latitude, GPSLongitude: tags.longitude } : null;
};

const describeMedia = async (file) => {
  const copy = await copyIntoCache(file);
  const isVideo = file.type.startsWith('video/');
  // Chromium cannot decode HEIC or HEVC, so their dimensions stay unknown.
  const media = await (isVideo ? loadVideo : loadImage)(copy.uri).catch(() => ({}));
  return {
    ...copy,
    kind: isVideo ? 'video' : 'photo',
    width: media.width ?? null,
    height: media.height ?? null,
    durationS: media.durationS ?? null,
    exif: isVideo ? null : await readExif(file),
  };
};

export const browserPickers = {
  pickDocument: async ({ mimeTypes = [] } = {}) => {
    const [file] = await chooseFiles({ accept: mimeTypes.join(','), multiple: false });
    return file ? copyIntoCache(file) : null;
  },
  pickMedia: async () => {
    const files = await chooseFiles({ accept: 'image/*,video/*,.heic', multiple: true });
    return Promise.all(files.map(describeMedia));
  },
};
