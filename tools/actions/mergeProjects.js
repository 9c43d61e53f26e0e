import { postProjectMerge } from '../api/projects';

/** Permanently moves all that the source project holds into the target. It needs the network. */
export const mergeProjects = async ({ client, sync }, { sourceProjectId, targetProjectId }) => {
  // Either project, or an edit of it, may still be only on this phone.
  await sync.flushOutbox();
  await postProjectMerge(client, sourceProjectId, { targetProjectId });
};
