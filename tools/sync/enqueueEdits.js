import { insertOutboxEntry } from '../database/outbox';
import { getOperation } from './operations/getOperation';
import { refreshEntities } from './refreshEntities';

/** Adds edits, [{operation, entityId, payload}], to the outbox and to the rows that screens read. */
export const enqueueEdits = async (transaction, { services, teamId }, edits) => {
  const entries = edits.map(({ operation, entityId, payload = {} }) => {
    const { entityType, isCreate = false, getParentIds } = getOperation(operation);
    return {
      idempotencyKey: services.createId(),
      teamId,
      entityType,
      entityId,
      operation,
      payload,
      isCreate,
      parentIds: getParentIds?.(payload) ?? [],
    };
  });
  for (const entry of entries) await insertOutboxEntry(transaction, entry);
  await refreshEntities(transaction, teamId, entries);
};

/** Enqueues edits in a transaction of their own. Sending starts by itself after the commit. */
export const commitEdits = (session, edits) =>
  session.database.runTransaction((transaction) => enqueueEdits(transaction, session, edits));

export const commitEdit = (session, edit) => commitEdits(session, [edit]);
