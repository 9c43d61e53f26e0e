import { fetchChanges } from '../api/sync';
import { markProjectKeptOffline } from '../database/projectPreferences';
import { getTeamCursor } from '../database/syncScopes';
import { listConfirmedUploads } from '../database/uploads';
import { deleteUploadFiles } from '../sync/deleteLocalFiles';

/** Saves the choice. The project's previews then download, or are removed, in the background. */
export const setProjectKeptOffline = async ({ database, sync }, { projectId, isKeptOffline }) => {
  await markProjectKeptOffline(database, { projectId, isKeptOffline });
  sync.pullChanges().then(sync.downloadRenditions);
};

/** Deletes the phone's copies of the files that the server holds, and returns the bytes freed. */
export const freeUploadedFiles = async (session) => {
  const { createClient, database, services, stores } = session;
  let freedBytes = 0;
  for (const { teamId } of stores.account.getState().user.memberships) {
    // The stored epoch is not enough: the server may have been restored since the last pull.
    const cursor = await getTeamCursor(database, { teamId });
    const { epoch } = await fetchChanges(createClient(teamId), { cursor });
    const uploads = await listConfirmedUploads(database, { teamId, epoch });
    await deleteUploadFiles(session, uploads);
    freedBytes += uploads.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  }
  await services.images.clearCache();
  return freedBytes;
};
