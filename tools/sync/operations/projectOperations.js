import {
  patchProject,
  postProject,
  postProjectRestore,
  requestProjectDeletion,
} from '../../api/projects';
import { pickKnownFields } from './pickKnownFields';

const CREATE_FIELD_DEFAULTS = {
  id: null,
  name: '',
  address: '',
  lat: null,
  lng: null,
  customerName: '',
  customerPhone: '',
  claimNumber: '',
  lossDate: null,
  notes: '',
};

const SERVER_FIELD_DEFAULTS = {
  status: 'active',
  coverCaptureId: null,
  cover: null,
  captureCount: 0,
  lastCaptureAt: null,
  contentVersion: 0,
};

const createProject = {
  entityType: 'project',
  isCreate: true,
  applyPayload: (project, payload) =>
    project ?? { ...CREATE_FIELD_DEFAULTS, ...payload, ...SERVER_FIELD_DEFAULTS },
  sendRequest: (client, { payload }) =>
    postProject(client, pickKnownFields(payload, CREATE_FIELD_DEFAULTS)),
};

export const projectOperations = {
  createProject,
  repeatProjectCreate: { ...createProject, isAutomatic: true },
  updateProject: {
    entityType: 'project',
    getParentIds: ({ coverCaptureId }) => (coverCaptureId ? [coverCaptureId] : []),
    applyPayload: (project, fields) => project && { ...project, ...fields },
    sendRequest: (client, { entityId, payload }) => patchProject(client, entityId, payload),
  },
  deleteProject: {
    entityType: 'project',
    isDelete: true,
    applyPayload: () => null,
    sendRequest: (client, { entityId }) => requestProjectDeletion(client, entityId),
  },
  restoreProject: {
    entityType: 'project',
    applyPayload: (project, { deletedProject }) => project ?? deletedProject,
    sendRequest: (client, { entityId }) => postProjectRestore(client, entityId),
  },
};
