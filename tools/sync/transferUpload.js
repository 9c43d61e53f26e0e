import { createUnreachableError } from '../api/errors';
import { uploadFileRange } from '../api/files';
import { hasOutboxEntries } from '../database/outbox';
import {
  getUpload,
  markChunkReceived,
  markUploadAcknowledged,
  markUploadFailed,
  markUploadRefused,
  setUploadChunkSize,
} from '../database/uploads';
import { computeBackOff, increaseChunkSize, reduceChunkSize } from '../domain/retryPolicy';
import { clearUploadProgress, setUploadProgress } from '../stores/uploadsStore';
import { classifyFailure, refreshConnectionType } from './connectivity';
import { watchTransferRules } from './watchTransferRules';

const RESOURCES_BY_KIND = {
  photo: 'captures',
  video: 'captures',
  voiceCaption: 'voice-captions',
  annotation: 'annotations',
  attachment: 'attachments',
};

const isAcknowledgement = (reply, upload) =>
  reply?.id === upload.id &&
  reply.uploadState === 'uploaded' &&
  reply.receivedBytes === upload.sizeBytes;

const isChunkReceipt = (reply, upload, start) =>
  reply?.id === upload.id && reply.receivedBytes > start && reply.receivedBytes < upload.sizeBytes;

const putChunk = (account, upload, signal) => {
  const { id, path, sizeBytes, receivedBytes: start } = upload;
  const reportProgress = (sentBytes) => {
    if (!signal.aborted) setUploadProgress(account.stores.uploads, id, start + sentBytes);
  };
  reportProgress(0);
  return uploadFileRange(
    { ...account, teamId: upload.teamId },
    {
      route: `/${RESOURCES_BY_KIND[upload.kind]}/${id}/file`,
      path,
      sizeBytes,
      start,
      length: Math.min(upload.chunkSizeBytes, sizeBytes - start),
      signal,
      onProgress: reportProgress,
      isCellularAllowed: upload.isCellularAllowed || !account.stores.settings.getState().wifiOnly,
    },
  );
};

const sendNextChunk = async (account, upload, signal) => {
  const { database, services } = account;
  const { id, receivedBytes: start } = upload;
  try {
    const reply = await putChunk(account, upload, signal);
    if (isAcknowledgement(reply, upload)) {
      const nowMs = services.clock.getNowMs();
      await markUploadAcknowledged(database, { id, epoch: reply.epoch, nowMs });
    } else if (isChunkReceipt(reply, upload, start)) {
      await markChunkReceived(database, { id, receivedBytes: reply.receivedBytes });
    } else {
      throw createUnreachableError(`Reply does not acknowledge upload ${id} from byte ${start}`);
    }
  } catch (error) {
    const hasServerLostChunks =
      error.code === 'range_mismatch' && error.details.receivedBytes < start;
    if (!hasServerLostChunks) throw error;
    await markChunkReceived(database, { id, receivedBytes: error.details.receivedBytes });
  }
};

const recordFailure = async (account, { id, failureCount }, error) => {
  const { database, services } = account;
  const outcome = await classifyFailure(account, error);
  if (outcome === 'refused') await markUploadRefused(database, { id, refusalCode: error.code });
  if (outcome === 'failed') {
    const backOff = computeBackOff(failureCount, services.clock.getNowMs());
    await markUploadFailed(database, { id, ...backOff });
  }
};

// An edit made during the transfer, such as a team-only mark, goes before the remaining bytes.
const canContinueTransfer = async (database, upload) =>
  upload?.state === 'pending' && !upload.deletedAtMs && !(await hasOutboxEntries(database, upload));

/** Sends the rest of a queued file of any kind, chunk by chunk. */
export const transferUpload = async (account, queuedUpload) => {
  const { database, stores } = account;
  const { id } = queuedUpload;
  const { signal, stopWatching } = watchTransferRules(account, queuedUpload);
  let upload = queuedUpload;
  let receivedChunkCount = 0;
  try {
    while (await canContinueTransfer(database, upload)) {
      await refreshConnectionType(account);
      if (signal.aborted) return;
      await sendNextChunk(account, upload, signal);
      receivedChunkCount += 1;
      const chunkSizeBytes = increaseChunkSize(upload.chunkSizeBytes, receivedChunkCount);
      await setUploadChunkSize(database, { id, chunkSizeBytes });
      upload = await getUpload(database, { id });
    }
  } catch (error) {
    if (account.signal.aborted) return;
    // A link that keeps dropping counts no attempts, and still has to carry a whole chunk.
    const chunkSizeBytes = reduceChunkSize(upload.chunkSizeBytes, receivedChunkCount);
    await setUploadChunkSize(database, { id, chunkSizeBytes });
    if (!signal.aborted) await recordFailure(account, upload, error);
  } finally {
    stopWatching();
    clearUploadProgress(stores.uploads, id);
  }
};
