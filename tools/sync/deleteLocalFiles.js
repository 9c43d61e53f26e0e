import { deleteRenditionFile, listOrphanedRenditionFiles } from '../database/renditionFiles';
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
  for (const renditionFile of renditionFiles) {
    await services.files.deleteFile(renditionFile.path);
    await deleteRenditionFile(database, renditionFile);
  }
};

export const deleteOrphanedRenditionFiles = async (account) =>
  deleteRenditionFiles(account, await listOrphanedRenditionFiles(account.database));
