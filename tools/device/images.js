import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { captureRef } from 'react-native-view-shot';

const THUMBNAIL_QUALITY = 0.8;

/** `source` is a file URI or a native image reference. */
const createThumbnail = async (source, shortEdgePx) => {
  const context = ImageManipulator.manipulate(source);
  let original;
  let thumbnail;
  try {
    original = await context.renderAsync();
    const shortEdge = original.width < original.height ? 'width' : 'height';
    context.resize({ [shortEdge]: Math.min(shortEdgePx, original[shortEdge]) });
    thumbnail = await context.renderAsync();
    const { uri } = await thumbnail.saveAsync({
      format: SaveFormat.JPEG,
      compress: THUMBNAIL_QUALITY,
    });
    return uri;
  } finally {
    // A decoded photo holds about 50 MB, too much to leave to the garbage collector.
    [thumbnail, original, context].forEach((sharedObject) => sharedObject?.release());
  }
};

// iOS returns no thumbnails until the player has loaded its item.
const waitUntilLoaded = (player) =>
  new Promise((resolve, reject) => {
    const checkStatus = ({ status }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error('Video player status is "error"'));
    };
    player.addListener('statusChange', checkStatus);
    checkStatus(player);
  });

const createVideoThumbnail = async (uri, shortEdgePx) => {
  const player = createVideoPlayer(uri);
  try {
    await waitUntilLoaded(player);
    const [frame] = await player.generateThumbnailsAsync([0]);
    return await createThumbnail(frame, shortEdgePx);
  } finally {
    player.release();
  }
};

const captureView = async (ref, options) => {
  const location = await captureRef(ref, { format: 'jpg', ...options, result: 'tmpfile' });
  // iOS returns a bare path and Android a URI.
  return location.startsWith('/') ? `file://${location}` : location;
};

const clearCache = async () => {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
};

export const images = { createThumbnail, createVideoThumbnail, captureView, clearCache };
