import { Semaphore } from 'async-mutex';

import { MIN_FREE_BYTES_FOR_DOWNLOADS } from '../../constants/storage';
import { getCaptureFileRoute } from '../api/captures';
import { downloadFile } from '../api/files';
import {
  getBudgetCutoffMs,
  listMissingCovers,
  listMissingKeptRenditions,
  listMissingThumbnails,
  listSurplusFiles,
} from '../database/offlineRenditions';
import { getRenditionFile, upsertRenditionFile } from '../database/renditionFiles';
import { findSendableUpload } from '../database/uploads';
import { getOfflineDirectory } from '../domain/accountPaths';
import { coalesceCalls } from '../domain/coalesceCalls';
import { canReachServer, isMediaAllowed, probeServer } from './connectivity';
import { deleteOrphanedRenditionFiles, deleteRenditionFiles } from './deleteLocalFiles';

// A batch commits once, because each commit makes the open screens query again.
const BATCH_SIZE = 48;
const DOWNLOAD_CONCURRENCY = 4;
const MAX_FAILURE_COUNT = 2 * BATCH_SIZE;

const canDownload = (account) =>
  canReachServer(account) &&
  isMediaAllowed(account) &&
  account.stores.account.getState().teamId === account.teamId;

/** Uploads come first on the link, and the camera comes first on the disk. */
const canStartBatch = async (account) => {
  const { clock, files } = account.services;
  const uploadQuery = { nowMs: clock.getNowMs(), isMediaAllowed: true, excludedIds: [] };
  return (
    canDownload(account) &&
    !(await findSendableUpload(account.database, uploadQuery)) &&
    (await files.getFreeBytes()) >= MIN_FREE_BYTES_FOR_DOWNLOADS
  );
};

const getMinTakenAtMs = ({ database, stores, teamId }) =>
  getBudgetCutoffMs(database, {
    teamId,
    budgetBytes: stores.settings.getState().thumbnailBudgetBytes,
  });

const listNextBatch = async (account, excludedIds) => {
  const { database, teamId } = account;
  const minTakenAtMs = await getMinTakenAtMs(account);
  for (const listMissing of [listMissingCovers, listMissingKeptRenditions, listMissingThumbnails]) {
    const batch = await listMissing(database, {
      teamId,
      excludedIds,
      minTakenAtMs,
      limit: BATCH_SIZE,
    });
    if (batch.length > 0) return batch;
  }
  return [];
};

/** Returns the file's row, or null if the connection no longer allows the download. */
const downloadRendition = async (account, rendition) => {
  if (!canDownload(account)) return null;
  const { services, teamId } = account;
  const { captureId, variant, renditionKey } = rendition;
  // Images are cached by path, so each renditionKey needs a path of its own.
  const path = `${getOfflineDirectory(account, teamId)}/${captureId}-${variant}-${renditionKey}.jpg`;
  await downloadFile(account, { route: getCaptureFileRoute(captureId, variant), path });
  return { ...rendition, teamId, path, sizeBytes: await services.files.getSizeBytes(path) };
};

const recordFiles = async ({ database, services }, files) => {
  const replacedPaths = [];
  await database.runTransaction(async (transaction) => {
    for (const file of files) {
      const previousFile = await getRenditionFile(transaction, file);
      if (previousFile) replacedPaths.push(previousFile.path);
      await upsertRenditionFile(transaction, file);
    }
  });
  for (const path of replacedPaths) await services.files.deleteFile(path);
};

const downloadMissingRenditions = async (account) => {
  const semaphore = new Semaphore(DOWNLOAD_CONCURRENCY);
  // A failed download stays missing, so the next run tries it again.
  const failedIds = [];
  while (failedIds.length < MAX_FAILURE_COUNT && (await canStartBatch(account))) {
    const batch = await listNextBatch(account, failedIds);
    if (batch.length === 0) return;
    const results = await Promise.allSettled(
      batch.map((rendition) => semaphore.runExclusive(() => downloadRendition(account, rendition))),
    );
    const files = results.map(({ value }) => value).filter(Boolean);
    failedIds.push(
      ...batch.filter((_, index) => !results[index].value).map(({ captureId }) => captureId),
    );

    // A captive portal answers each download with its own page and status 200.
    if (!(await probeServer(account))) {
      for (const { path } of files) await account.services.files.deleteFile(path);
      return;
    }
    await recordFiles(account, files);
  }
};

const deleteUnneededFiles = async (account) => {
  const { database, teamId } = account;
  const minTakenAtMs = await getMinTakenAtMs(account);
  await deleteRenditionFiles(account, await listSurplusFiles(database, { teamId, minTakenAtMs }));
  await deleteOrphanedRenditionFiles(account);
};

/** Returns downloadRenditions, which brings the active team's offline images up to date. */
export const createRenditionDownloader = (account) => {
  const syncActiveTeam = async () => {
    const { teamId } = account.stores.account.getState();
    if (!teamId || account.signal.aborted) return;
    await downloadMissingRenditions({ ...account, teamId });
    await deleteUnneededFiles({ ...account, teamId });
  };

  return coalesceCalls(() => syncActiveTeam().catch(account.reportError));
};
