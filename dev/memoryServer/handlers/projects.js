import { createEntityOnce } from '../createEntityOnce';
import { refreshProjectSummary } from '../refreshProjectSummary';
import { buildPage } from '../responses';

const PROJECT_DEFAULTS = {
  address: '',
  lat: null,
  lng: null,
  status: 'active',
  coverCaptureId: null,
  cover: null,
  captureCount: 0,
  lastCaptureAt: null,
  contentVersion: 0,
  customerName: '',
  customerPhone: '',
  claimNumber: '',
  lossDate: null,
  notes: '',
  mergedProjectIds: [],
};

export const listProjects = ({ team }) => buildPage(team.listEntities('project').reverse());

export const listDeletedProjects = ({ team }) =>
  buildPage(team.listEntities('project', { isDeleted: true }));

export const createProject = ({ team, user, body }) =>
  createEntityOnce(team, 'project', {
    ...PROJECT_DEFAULTS,
    createdBy: user.id,
    createdAt: new Date().toISOString(),
    ...body,
  });

export const getProject = ({ team, params }) => team.getEntity('project', params.projectId);

export const updateProject = ({ team, params, body }) => {
  team.updateEntity('project', params.projectId, body);
  return refreshProjectSummary(team, params.projectId);
};

export const deleteProject = ({ team, params }) => team.deleteEntity('project', params.projectId);

export const restoreProject = ({ team, params }) =>
  team.updateEntity('project', params.projectId, { deletedAt: null });
