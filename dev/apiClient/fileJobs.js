import { waitUntil } from '../stack/waitUntil';

const createFinishedJob = async (account, route, fields) => {
  const { id } = await account.api.post(route, fields);
  return waitUntil(`${route}/${id} is ready`, async () => {
    const job = await account.api.get(`${route}/${id}`);
    return job.state === 'ready' && job;
  });
};

/** Creates a report of `captures`, and resolves once its PDF exists. */
export const createReport = (account, { captures, ...fields }) =>
  createFinishedJob(account, '/reports', {
    projectId: captures[0].projectId,
    title: 'Roof damage assessment',
    captureIds: captures.map(({ id }) => id),
    ...fields,
  });

/** Exports one project, or all without a projectId, and resolves once the ZIP exists. */
export const createExport = (account, fields = {}) =>
  createFinishedJob(account, '/exports', {
    scope: fields.projectId ? 'project' : 'all',
    ...fields,
  });
