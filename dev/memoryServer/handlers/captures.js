import { changeCapture } from '../changeCapture';
import { createEntityOnce } from '../createEntityOnce';
import { buildFileResponse, receiveFile } from '../files';
import { refreshProjectSummary } from '../refreshProjectSummary';
import { HttpError } from '../responses';
import { getPublicName } from '../users';

const CONTENT_TYPES_BY_KIND = { photo: 'image/jpeg', video: 'video/mp4' };
const ANNOTATED_VARIANTS = ['annotated', 'preview', 'thumbnail'];

const CAPTURE_DEFAULTS = {
  source: 'camera',
  lat: null,
  lng: null,
  accuracyM: null,
  isLocationMocked: false,
  width: null,
  height: null,
  durationS: null,
  checklistItemId: null,
  area: '',
  stage: null,
  beforeCaptureId: null,
  isInternal: false,
  caption: '',
  uploadState: 'pending',
  receivedBytes: 0,
  receivedAt: null,
  sha256: '',
  md5: '',
  contentType: '',
  renditionKey: null,
  tagIds: [],
  voiceCaptions: [],
  annotation: null,
  comments: [],
  deletedAt: null,
};

export const createCapture = ({ team, user, body }) => {
  if (team.getEntity('project', body.projectId, { includeDeleted: true }).deletedAt) {
    throw new HttpError(409, 'project_deleted', `Project ${body.projectId} is deleted`);
  }
  const response = createEntityOnce(team, 'capture', {
    ...CAPTURE_DEFAULTS,
    authorId: user.id,
    authorName: getPublicName(user),
    ...body,
  });
  refreshProjectSummary(team, body.projectId);
  return response;
};

export const getCapture = ({ team, params }) => team.getEntity('capture', params.captureId);

export const updateCapture = ({ team, params, body }) =>
  changeCapture(team, params.captureId, body);

export const deleteCapture = ({ team, params }) => {
  changeCapture(team, params.captureId, { deletedAt: new Date().toISOString() });
};

export const restoreCapture = ({ team, params }) =>
  changeCapture(team, params.captureId, { deletedAt: null });

export const uploadCaptureFile = (context) => {
  const capture = context.team.getEntity('capture', context.params.captureId, {
    includeDeleted: true,
  });
  const acknowledgement = receiveFile(context, capture);
  const { epoch, ...uploadFields } = acknowledgement;
  changeCapture(context.team, capture.id, {
    ...uploadFields,
    ...(uploadFields.uploadState === 'uploaded' && {
      receivedAt: new Date().toISOString(),
      contentType: CONTENT_TYPES_BY_KIND[capture.kind],
      renditionKey: capture.kind === 'photo' ? capture.id : null,
    }),
  });
  return acknowledgement;
};

/** Nothing is resized: each variant is the original or the flattened annotation, as uploaded. */
export const downloadCaptureFile = ({ team, params, query }) => {
  const { id, annotation, contentType } = team.getEntity('capture', params.captureId, {
    includeDeleted: true,
  });
  const showsAnnotation =
    annotation?.uploadState === 'uploaded' && ANNOTATED_VARIANTS.includes(query.variant);
  return buildFileResponse(team, showsAnnotation ? annotation.id : id, contentType);
};
