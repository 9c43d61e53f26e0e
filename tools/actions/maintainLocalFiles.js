import { DAY_MS } from '../../constants/durations';
import { TRASH_RETENTION_DAYS } from '../../constants/trash';
import { deleteEntriesOfRecord } from '../database/outbox';
import { getRenditionFile } from '../database/renditionFiles';
import { listUploadsDeletedBefore, listUploadsInState } from '../database/uploads';
import { deleteOrphanedRenditionFiles, deleteUploadFiles } from '../sync/deleteLocalFiles';
import { createLocalThumbnail } from './createLocalThumbnail';

const TRASH_RETENTION_MS = TRASH_RETENTION_DAYS * DAY_MS;

const createMissingThumbnails = async (account) => {
  const uploads = await listUploadsInState(account.database, { state: 'pending' });
  for (const upload of uploads.filter(({ operation }) => operation === 'createCapture')) {
    const key = { captureId: upload.id, variant: 'thumbnail' };
    if (await getRenditionFile(account.database, key)) continue;
    // A file that can't be decoded keeps its placeholder, and must not stop the others.
    await Promise.allSettled([createLocalThumbnail(account, upload)]);
  }
};

/** Deletes downloads, expired trash and orphaned thumbnails, and makes missing thumbnails. */
export const maintainLocalFiles = async (account) => {
  const { database, services } = account;
  const timestampMs = services.clock.getNowMs() - TRASH_RETENTION_MS;
  await services.files.deleteDirectory(account.downloadsDirectory);
  for (const upload of await listUploadsDeletedBefore(database, { timestampMs })) {
    await deleteEntriesOfRecord(database, upload);
    await deleteUploadFiles(account, [upload]);
  }
  await deleteOrphanedRenditionFiles(account);
  await createMissingThumbnails(account);
};
