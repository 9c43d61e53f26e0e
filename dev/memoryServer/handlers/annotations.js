import { changeCapture } from '../changeCapture';
import { receiveFile } from '../files';
import { buildCreatedResponse } from '../responses';

// The previews show an annotation only once its flattened copy has arrived.
const setAnnotation = (team, capture, annotation) => {
  const renderedRecord = annotation?.uploadState === 'uploaded' ? annotation : capture;
  return changeCapture(team, capture.id, {
    annotation,
    renditionKey: capture.renditionKey && renderedRecord.id,
  });
};

export const createAnnotation = ({ team, params, body: { id, layer } }) => {
  const capture = team.getEntity('capture', params.captureId);
  if (team.findEntity('annotation', id)) return capture;
  team.saveEntity('annotation', { id, captureId: capture.id });
  return buildCreatedResponse(setAnnotation(team, capture, { id, layer, uploadState: 'pending' }));
};

export const clearAnnotation = ({ team, params }) =>
  setAnnotation(team, team.getEntity('capture', params.captureId), null);

export const uploadAnnotationFile = (context) => {
  const { team, params } = context;
  const { id, captureId } = team.getEntity('annotation', params.annotationId);
  const acknowledgement = receiveFile(context, { id });
  const capture = team.getEntity('capture', captureId, { includeDeleted: true });
  if (capture.annotation?.id === id) {
    setAnnotation(team, capture, {
      ...capture.annotation,
      uploadState: acknowledgement.uploadState,
    });
  }
  return acknowledgement;
};
