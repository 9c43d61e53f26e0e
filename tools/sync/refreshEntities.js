import { deleteEntities, ENTITY_TYPES, upsertEntities } from '../database/entities';
import { listEntityEntries } from '../database/outbox';
import { listServerEntities } from '../database/serverCopies';
import { copyCaptureStateToUploads } from '../database/uploads';
import { getOperation } from './operations/getOperation';

const refreshEntitiesOfType = async (transaction, { teamId, entityType, entityIds }) => {
  const serverEntities = await listServerEntities(transaction, { teamId, entityType, entityIds });
  const entries = await listEntityEntries(transaction, { teamId, entityType, entityIds });

  const entitiesById = new Map(serverEntities.map((entity) => [entity.id, entity]));
  for (const { entityId, operation, payload } of entries) {
    const entity = entitiesById.get(entityId) ?? null;
    entitiesById.set(entityId, getOperation(operation).applyPayload(entity, payload));
  }

  const entities = [...entitiesById.values()].filter(Boolean);
  const deletedIds = entityIds.filter((id) => !entitiesById.get(id));
  await upsertEntities(transaction, { teamId, entityType, entities });
  await deleteEntities(transaction, { teamId, entityType, entityIds: deletedIds });
  if (entityType === 'capture') {
    await copyCaptureStateToUploads(transaction, { teamId, captureIds: entityIds });
  }
};

/**
 * Rewrites the rows that screens read for each of references, [{entityType, entityId}], as the
 * server copy with the pending outbox entries applied in order.
 */
export const refreshEntities = async (transaction, teamId, references) => {
  for (const entityType of ENTITY_TYPES) {
    const entityIds = references
      .filter((reference) => reference.entityType === entityType)
      .map((reference) => reference.entityId);
    if (entityIds.length > 0) {
      await refreshEntitiesOfType(transaction, { teamId, entityType, entityIds });
    }
  }
};
