import { createUnreachableError } from '../api/errors';
import { deleteOutboxEntry, markEntryFailed, markEntryRefused } from '../database/outbox';
import {
  buildServerCopy,
  markServerCopyDeleted,
  upsertServerCopies,
} from '../database/serverCopies';
import { computeBackOff } from '../domain/retryPolicy';
import { classifyFailure } from './connectivity';
import { getOperation } from './operations/getOperation';
import { refreshEntities } from './refreshEntities';

const sendEntry = async (account, entry) => {
  const client = account.createClient(entry.teamId, { 'Idempotency-Key': entry.idempotencyKey });
  const { sendRequest, isDelete } = getOperation(entry.operation);
  const entity = await sendRequest(client, entry);
  const isConfirmed = isDelete ? entity === null : Number.isInteger(entity?.version);
  if (!isConfirmed) throw createUnreachableError(`Reply does not confirm ${entry.operation}`);
  return entity;
};

// The reply's id differs from entityId when the server matched an existing entity by name.
const storeReply = async (transaction, entry, reply) => {
  const { teamId, entityType } = entry;
  await deleteOutboxEntry(transaction, entry);
  if (reply === null) {
    await markServerCopyDeleted(transaction, entry);
    await refreshEntities(transaction, teamId, [entry]);
    return;
  }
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
  const { isCreate, onRefused } = getOperation(entry.operation);
  if (isCreate) {
    await markEntryRefused(database, { id: entry.id, refusalCode: error.code });
    return;
  }
  await database.runTransaction(async (transaction) => {
    await deleteOutboxEntry(transaction, entry);
    await onRefused?.(transaction, entry);
    await refreshEntities(transaction, entry.teamId, [entry]);
  });
  stores.sync.setState({ refusedEditError: error });
};

export const pushOutboxEntry = async (account, entry) => {
  const { database, services } = account;
  try {
    const entity = await sendEntry(account, entry);
    await database.runTransaction((transaction) => storeReply(transaction, entry, entity));
  } catch (error) {
    const outcome = await classifyFailure(account, error);
    if (outcome === 'refused') await handleRefusal(account, entry, error);
    if (outcome === 'failed') {
      const backOff = computeBackOff(entry.failureCount, services.clock.getNowMs());
      await markEntryFailed(database, { id: entry.id, ...backOff });
    }
  }
};
