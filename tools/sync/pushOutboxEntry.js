import { createUnreachableError } from '../api/errors';
import { fetchCurrentUser } from '../api/me';
import {
  deleteOutboxEntry,
  markEntryFailed,
  markEntryRefused,
  recordEntryBaseVersion,
} from '../database/outbox';
import {
  buildServerCopy,
  markServerCopyDeleted,
  upsertServerCopies,
} from '../database/serverCopies';
import { getSyncScope } from '../database/syncScopes';
import { getUpload } from '../database/uploads';
import { computeBackOff } from '../domain/retryPolicy';
import { classifyFailure } from './connectivity';
import { getOperation } from './operations/getOperation';
import { refreshEntities } from './refreshEntities';
import { watchTransferRules } from './watchTransferRules';

const sendEntry = async (account, entry, signal) => {
  const headers = { 'Idempotency-Key': entry.idempotencyKey };
  const client = account.createClient(entry.teamId, headers, signal);
  const { sendRequest, isDelete } = getOperation(entry.operation);
  if (isDelete) await recordEntryBaseVersion(account.database, entry);
  const entity = await sendRequest(client, entry);
  const isConfirmed = isDelete ? entity === null : Number.isInteger(entity?.version);
  if (!isConfirmed) throw createUnreachableError(`Reply does not confirm ${entry.operation}`);
  return entity;
};

const storeDeletion = async (transaction, entry) => {
  await markServerCopyDeleted(transaction, entry);
  await deleteOutboxEntry(transaction, entry);
  await refreshEntities(transaction, entry.teamId, [entry]);
};

// The reply's id differs from entityId when the server matched an existing entity by name.
const storeReply = async (transaction, entry, reply) => {
  const { teamId, entityType } = entry;
  await deleteOutboxEntry(transaction, entry);
  const { relatedEntities, ...entity } = reply;
  const copies = Object.entries({ ...relatedEntities, [entityType]: entity }).map(([type, value]) =>
    buildServerCopy(teamId, type, value),
  );
  for (const copy of copies) {
    await upsertServerCopies(transaction, { teamId, entityType: copy.entityType, copies: [copy] });
  }
  await refreshEntities(transaction, teamId, [entry, ...copies]);
};

const handleRefusal = async ({ database, stores }, entry, error) => {
  const { isCreate, isAutomatic, onRefused } = getOperation(entry.operation);
  if (isCreate && !isAutomatic) {
    await markEntryRefused(database, { id: entry.id, refusalCode: error.code });
    return;
  }
  await database.runTransaction(async (transaction) => {
    await deleteOutboxEntry(transaction, entry);
    await onRefused?.(transaction, entry);
    await refreshEntities(transaction, entry.teamId, [entry]);
  });
  if (!isAutomatic) stores.sync.setState({ refusedEditError: error });
};

// A server that was restored from a backup lacks records that the next pull will queue again.
const isEpochCurrent = async ({ createClient, database }, teamId) => {
  const scope = await getSyncScope(database, { scopeId: teamId });
  const [{ value: user }] = await Promise.allSettled([fetchCurrentUser(createClient())]);
  return !scope || user?.epoch === scope.epoch;
};

const classifyEntryFailure = async (account, { teamId }, error) =>
  error.code === 'not_found' && !(await isEpochCurrent(account, teamId))
    ? 'failed'
    : classifyFailure(account, error);

export const pushOutboxEntry = async (account, entry) => {
  const { database, services } = account;
  const { isCreate } = getOperation(entry.operation);
  const upload = isCreate ? await getUpload(database, { id: entry.entityId }) : null;
  const { signal, stopWatching } = watchTransferRules(account, upload);
  try {
    const entity = await sendEntry(account, entry, signal).finally(stopWatching);
    await database.runTransaction((transaction) =>
      entity ? storeReply(transaction, entry, entity) : storeDeletion(transaction, entry),
    );
  } catch (error) {
    if (signal.aborted) return;
    const outcome = await classifyEntryFailure(account, entry, error);
    if (outcome === 'refused') await handleRefusal(account, entry, error);
    if (outcome === 'failed') {
      const backOff = computeBackOff(entry.failureCount, services.clock.getNowMs());
      await markEntryFailed(database, { id: entry.id, ...backOff });
    }
  }
};
