import { randomUUID } from 'node:crypto';

import { createEntityOnce } from './createEntityOnce';
import { buildPage } from './responses';

export const READY_JOB_FIELDS = { state: 'ready', progress: 1, failureReason: '' };

/** Stores a report or an export that is ready at once, with `content` as its file. */
export const createReadyJob = (team, entityType, { body, content, fields }) => {
  const {
    id = randomUUID(),
    pendingCaptures = [],
    language,
    region,
    utcOffsetMinutes,
    ...options
  } = body;
  team.files.set(id, content);
  return createEntityOnce(team, entityType, {
    ...READY_JOB_FIELDS,
    ...fields,
    ...options,
    id,
    createdAt: new Date().toISOString(),
    sizeBytes: content.length,
    excludedCaptures: pendingCaptures,
    excludedCaptureIds: pendingCaptures.map((capture) => capture.id),
    excludedInternalCount: 0,
    hasWithdrawnContent: false,
  });
};

export const buildJobPage = (team, entityType, { projectId }) =>
  buildPage(
    team
      .listEntities(entityType)
      .filter((job) => !projectId || job.projectId === projectId)
      .reverse(),
  );
