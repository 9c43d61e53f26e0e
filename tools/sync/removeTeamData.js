import { listConfirmedUploads } from '../database/uploads';
import { deleteOrphanedRenditionFiles, deleteUploadFiles } from './deleteLocalFiles';
import { dropTeamScopes } from './dropScopes';
import { requeueVoidedUploads } from './requeueUpload';

/** Files that were downloaded to be opened or shared, and that nothing else refers to. */
export const getDownloadsDirectory = ({ directory }) => `${directory}/downloads`;

/** The thumbnails and previews of one team that were downloaded for offline browsing. */
export const getOfflineDirectory = ({ directory }, teamId) => `${directory}/offline/${teamId}`;

/** Removes a former team from the phone, except the files that its server doesn't hold. */
export const removeTeamData = async (account, { teamId, epoch }) => {
  const { database, services } = account;
  await deleteUploadFiles(account, await listConfirmedUploads(database, { teamId, epoch }));
  await services.files.deleteDirectory(getDownloadsDirectory(account));
  await services.images.clearCache();
  await database.runTransaction(async (transaction) => {
    await requeueVoidedUploads(transaction, services, { teamId, epoch });
    await dropTeamScopes(transaction, { teamId });
  });
  await deleteOrphanedRenditionFiles(account);
  await services.files.deleteDirectory(getOfflineDirectory(account, teamId));
};
