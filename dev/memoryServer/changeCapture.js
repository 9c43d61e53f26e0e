import { refreshProjectSummary } from './refreshProjectSummary';

/** Updates a capture, and the summaries of the projects that it was and is in. */
export const changeCapture = (team, id, fields) => {
  const previousCapture = team.getEntity('capture', id, { includeDeleted: true });
  const capture = team.updateEntity('capture', id, fields);
  for (const projectId of new Set([previousCapture.projectId, capture.projectId])) {
    refreshProjectSummary(team, projectId);
  }
  return capture;
};
