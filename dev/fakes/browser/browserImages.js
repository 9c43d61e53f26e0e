import { captureRef } from 'react-native-view-shot';

import { fetchBlob, writeCacheBlob } from './fileStore';
import { loadVideo } from './mediaElements';

const writeThumbnail = async ({ element, width, height }, shortEdgePx) => {
  const scale = Math.min(1, shortEdgePx / Math.min(width, height));
  const canvas = new OffscreenCanvas(Math.round(width * scale), Math.round(height * scale));
  const context = Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' });
  context.drawImage(element, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return writeCacheBlob('Images', 'jpg', blob);
};

export const browserImages = {
  createThumbnail: async (uri, shortEdgePx) => {
    const bitmap = await createImageBitmap(await fetchBlob(uri));
    const { width, height } = bitmap;
    return writeThumbnail({ element: bitmap, width, height }, shortEdgePx).finally(() =>
      bitmap.close(),
    );
  },
  createVideoThumbnail: async (uri, shortEdgePx) =>
    writeThumbnail(await loadVideo(uri), shortEdgePx),
  captureView: async (ref, options) => {
    const dataUri = await captureRef(ref, { format: 'jpg', ...options, result: 'data-uri' });
    return writeCacheBlob('Images', 'jpg', await fetchBlob(dataUri));
  },
  clearCache: async () => {},
};
