import { postAnnotation, requestAnnotationRemoval } from '../../api/annotations';

const sendAnnotation = (client, { entityId, payload }) => postAnnotation(client, entityId, payload);

export const annotationOperations = {
  createAnnotation: {
    entityType: 'capture',
    applyPayload: (capture, { id, layer }) => {
      if (!capture || capture.annotation?.id === id) return capture;
      return { ...capture, annotation: { id, layer, uploadState: 'pending' } };
    },
    sendRequest: sendAnnotation,
  },
  // Precedes a flattened copy's bytes. A later annotation may exist by then, and stays current.
  createAnnotationFile: {
    entityType: 'capture',
    applyPayload: (capture) => capture,
    sendRequest: sendAnnotation,
  },
  clearAnnotation: {
    entityType: 'capture',
    applyPayload: (capture) => capture && { ...capture, annotation: null },
    sendRequest: (client, { entityId }) => requestAnnotationRemoval(client, entityId),
  },
};
