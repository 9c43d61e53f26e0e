import { Mutex } from 'async-mutex';

import { upsertRenditionFile } from '../database/renditionFiles';

const THUMBNAIL_SHORT_EDGE_PX = 360;

// A burst of shots would otherwise hold several decoded originals in memory at once.
const decodeMutex = new Mutex();

/** Makes the thumbnail that grids show until the server's own exists. */
export const createLocalThumbnail = async ({ database, directory, services }, upload) => {
  const { files, images } = services;
  const createThumbnail =
    upload.kind === 'video' ? images.createVideoThumbnail : images.createThumbnail;
  const uri = await decodeMutex.runExclusive(() =>
    createThumbnail(files.getUri(upload.path), THUMBNAIL_SHORT_EDGE_PX),
  );
  const path = `${directory}/renditions/${upload.id}-thumbnail.jpg`;
  await files.deleteFile(path);
  await files.moveFile(uri, path);
  await upsertRenditionFile(database, {
    captureId: upload.id,
    variant: 'thumbnail',
    teamId: upload.teamId,
    renditionKey: null,
    path,
    sizeBytes: await files.getSizeBytes(path),
  });
};
