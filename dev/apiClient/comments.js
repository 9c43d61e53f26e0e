import { randomUUID } from 'node:crypto';

/** Resolves with the capture. */
export const addComment = ({ api }, { captureId, text }) =>
  api.post(`/captures/${captureId}/comments`, { id: randomUUID(), text });
