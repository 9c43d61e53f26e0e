import { buildCreatedResponse } from './responses';

/** Answers a POST with a client-made id: 201 the first time, then 200 with the stored entity. */
export const createEntityOnce = (team, entityType, fields) =>
  team.findEntity(entityType, fields.id, { includeDeleted: true }) ??
  buildCreatedResponse(team.saveEntity(entityType, fields));
