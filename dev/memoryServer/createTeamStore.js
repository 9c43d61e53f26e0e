import { HttpError } from './responses';

const TEAM_SCOPE_TYPES = ['team', 'membership', 'project', 'tag', 'checklistTemplate'];
const PROJECT_SCOPE_TYPES = ['capture', 'checklist', 'activity', 'attachment'];

/** One team's entities, files and change log. Only the entity types of the two scopes are synced. */
export const createTeamStore = (teamId) => {
  const records = new Map();
  const changes = new Map();
  const listeners = new Set();
  let version = 0;

  const findEntity = (entityType, id, { includeDeleted = false } = {}) => {
    const entity = records.get(`${entityType}/${id}`)?.entity;
    return entity?.deletedAt && !includeDeleted ? undefined : entity;
  };

  const getEntity = (entityType, id, options) => {
    const entity = findEntity(entityType, id, options);
    if (!entity) {
      throw new HttpError(404, 'not_found', `Team ${teamId} has no ${entityType} ${id}`);
    }
    return entity;
  };

  const listEntities = (entityType, { isDeleted = false } = {}) =>
    [...records.values()]
      .filter((record) => record.entityType === entityType)
      .map(({ entity }) => entity)
      .filter(({ deletedAt }) => Boolean(deletedAt) === isDeleted);

  const recordChange = (entityType, entity, isDeleted) => {
    const projectId = PROJECT_SCOPE_TYPES.includes(entityType) ? entity.projectId : undefined;
    if (!projectId && !TEAM_SCOPE_TYPES.includes(entityType)) {
      return;
    }
    changes.set(`${projectId}/${entityType}/${entity.id}`, {
      projectId,
      change: {
        entityType,
        entityId: entity.id,
        version,
        isDeleted,
        entity: isDeleted ? null : entity,
      },
    });
    if (findEntity('project', projectId)) {
      updateEntity('project', projectId, { contentVersion: version });
    }
    listeners.forEach((listener) => listener());
  };

  const saveEntity = (entityType, fields) => {
    const previousEntity = findEntity(entityType, fields.id);
    if (previousEntity && previousEntity.projectId !== fields.projectId) {
      version += 1;
      recordChange(entityType, previousEntity, true);
    }
    version += 1;
    const entity = { ...fields, version };
    records.set(`${entityType}/${entity.id}`, { entityType, entity });
    recordChange(entityType, entity, Boolean(entity.deletedAt));
    return entity;
  };

  const updateEntity = (entityType, id, fields) =>
    saveEntity(entityType, { ...getEntity(entityType, id, { includeDeleted: true }), ...fields });

  return {
    id: teamId,
    files: new Map(),
    findEntity,
    getEntity,
    listEntities,
    saveEntity,
    updateEntity,
    deleteEntity: (entityType, id) => {
      if (findEntity(entityType, id)) {
        updateEntity(entityType, id, { deletedAt: new Date().toISOString() });
      }
    },
    purgeEntity: (entityType, id) => {
      updateEntity(entityType, id, { deletedAt: new Date().toISOString() });
      records.delete(`${entityType}/${id}`);
    },
    listChanges: ({ projectId, afterVersion }) =>
      [...changes.values()]
        .filter((entry) => entry.projectId === projectId && entry.change.version > afterVersion)
        .map(({ change }) => change)
        .sort((a, b) => a.version - b.version),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
