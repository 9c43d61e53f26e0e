import { replaceEntryPayload } from '../database/outbox';
import { getOperation } from './operations/getOperation';

/** Changes fields of an unsent entry, which then waits for the creates that it now refers to. */
export const redirectEntry = (transaction, { id, operation, payload: previousPayload }, fields) => {
  const payload = { ...previousPayload, ...fields };
  const parentIds = getOperation(operation).getParentIds?.(payload) ?? [];
  return replaceEntryPayload(transaction, { id, payload, parentIds });
};
