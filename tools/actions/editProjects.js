import { markProjectOpened } from '../database/projectPreferences';
import { getCurrentTime } from '../domain/captureTime';
import { commitEdit } from '../sync/enqueueEdits';

/** Creates a project with no network, and returns its id. */
export const createProject = async (session, fields) => {
  const { clock, createId } = session.services;
  const id = createId();
  const payload = { id, ...fields, createdBy: session.userId, createdAt: getCurrentTime(clock) };
  await commitEdit(session, { operation: 'createProject', entityId: id, payload });
  return id;
};

/** Pass only the changed fields, so that a teammate's edits to the others survive. */
export const updateProject = (session, { projectId, fields }) =>
  commitEdit(session, { operation: 'updateProject', entityId: projectId, payload: fields });

export const deleteProject = (session, { projectId }) =>
  commitEdit(session, { operation: 'deleteProject', entityId: projectId });

export const restoreProject = (session, { project }) =>
  commitEdit(session, {
    operation: 'restoreProject',
    entityId: project.id,
    payload: { deletedProject: project },
  });

/** Pulls a project's contents before any other's, also when it is archived or rarely used. */
export const followProject = async ({ database, services, sync }, { projectId }) => {
  await markProjectOpened(database, { projectId, nowMs: services.clock.getNowMs() });
  await sync.pullChanges();
};
