import { deleteRenditionRows, listOrphanedRenditionFiles } from '../database/renditionFiles';
import { deleteUpload } from '../database/uploads';

/**
 * Deletes files that this phone made. Pass only uploads that the server has confirmed in its
 * current epoch, or that the user has deleted or discarded.
 */
export const deleteUploadFiles = async ({ database, services }, uploads) => {
  for (const upload of uploads) {
    await services.files.deleteFile(upload.path);
    await deleteUpload(database, upload);
  }
};

export const deleteRenditionFiles = async ({ database, services }, renditionFiles) => {
  if (renditionFiles.length === 0) return;
  for (const { path } of renditionFiles) await services.files.deleteFile(path);
  await deleteRenditionRows(database, renditionFiles);
};

export const deleteOrphanedRenditionFiles = async (account) =>
  deleteRenditionFiles(account, await listOrphanedRenditionFiles(account.database));
