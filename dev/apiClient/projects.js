import { randomUUID } from 'node:crypto';

export const createProject = (account, fields = {}) =>
  account.api.post('/projects', {
    id: randomUUID(),
    name: 'Hartley re-roof',
    address: '12 Oak St',
    ...fields,
  });

export const mergeProject = (account, { source, target }) =>
  account.api.post(`/projects/${source.id}/merge`, { targetProjectId: target.id });
