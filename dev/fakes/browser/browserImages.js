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

// In a browser, view-shot renders inside an iframe, which the service worker that serves the
// phone's files does not control. So it is given a copy of the view whose images are blobs.
const captureView = async ({ current: view }, options) => {
  const copy = view.cloneNode(true);
  const images = [...copy.querySelectorAll('img')];
  view.after(copy);
  try {
    for (const image of images) {
      image.src = URL.createObjectURL(await fetchBlob(image.src));
      await image.decode();
    }
    const dataUri = await captureRef(copy, { format: 'jpg', ...options, result: 'data-uri' });
    return await writeCacheBlob('Images', 'jpg', await fetchBlob(dataUri));
  } finally {
    copy.remove();
    images.forEach((image) => URL.revokeObjectURL(image.src));
  }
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
  captureView,
  clearCache: async () => {},
};
