import {
  patchCapture,
  postCapture,
  postCaptureRestore,
  requestCaptureDeletion,
} from '../../api/captures';
import { markUploadsRestored } from '../../database/uploads';
import { pickKnownFields } from './pickKnownFields';

export const CAPTURE_CREATE_DEFAULTS = {
  id: null,
  projectId: null,
  kind: 'photo',
  takenAt: null,
  sizeBytes: 0,
  lat: null,
  lng: null,
  accuracyM: null,
  isLocationMocked: false,
  source: 'camera',
  width: null,
  height: null,
  durationS: null,
  checklistItemId: null,
  area: '',
  stage: null,
  beforeCaptureId: null,
  isInternal: false,
  caption: '',
};

const SERVER_FIELD_DEFAULTS = {
  uploadState: 'pending',
  receivedBytes: 0,
  receivedAt: null,
  sha256: null,
  renditionKey: null,
  tagIds: [],
  voiceCaptions: [],
  annotation: null,
  comments: [],
};

const getParentIds = ({ projectId, beforeCaptureId }) =>
  [projectId, beforeCaptureId].filter(Boolean);

const updateCapture = {
  entityType: 'capture',
  getParentIds,
  applyPayload: (capture, fields) => capture && { ...capture, ...fields },
  sendRequest: (client, { entityId, payload }) => patchCapture(client, entityId, payload),
};

export const captureOperations = {
  createCapture: {
    entityType: 'capture',
    isCreate: true,
    getParentIds,
    applyPayload: (capture, payload) =>
      capture ?? { ...CAPTURE_CREATE_DEFAULTS, ...SERVER_FIELD_DEFAULTS, ...payload },
    sendRequest: (client, { payload }) =>
      postCapture(client, pickKnownFields(payload, CAPTURE_CREATE_DEFAULTS)),
  },
  updateCapture,
  repeatCaptureUpdate: { ...updateCapture, isAutomatic: true },
  deleteCapture: {
    entityType: 'capture',
    isDelete: true,
    applyPayload: () => null,
    sendRequest: (client, { entityId }) => requestCaptureDeletion(client, entityId),
    onRefused: markUploadsRestored,
  },
  restoreCapture: {
    entityType: 'capture',
    applyPayload: (capture, { deletedCapture }) => capture ?? deletedCapture,
    sendRequest: (client, { entityId }) => postCaptureRestore(client, entityId),
  },
};
