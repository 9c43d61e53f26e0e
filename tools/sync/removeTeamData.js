import { listConfirmedUploads } from '../database/uploads';
import { getOfflineDirectory } from '../domain/accountPaths';
import { deleteOrphanedRenditionFiles, deleteUploadFiles } from './deleteLocalFiles';
import { dropTeamScopes } from './dropScopes';
import { requeueVoidedUploads } from './requeueUpload';

/** Removes a former team from the phone, except the files that its server doesn't hold. */
export const removeTeamData = async (account, { teamId, epoch }) => {
  const { database, services } = account;
  await deleteUploadFiles(account, await listConfirmedUploads(database, { teamId, epoch }));
  await services.files.deleteDirectory(account.downloadsDirectory);
  await services.images.clearCache();
  await database.runTransaction(async (transaction) => {
    await requeueVoidedUploads(transaction, services, { teamId, epoch });
    await dropTeamScopes(transaction, { teamId });
  });
  await deleteOrphanedRenditionFiles(account);
  await services.files.deleteDirectory(getOfflineDirectory(account, teamId));
};
