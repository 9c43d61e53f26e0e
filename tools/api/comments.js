/** @typedef {import('./schema').components['schemas']['Capture']} Capture */

/** @returns {Promise<Capture>} */
export const postComment = async (client, captureId, { id, text }) => {
  const { data } = await client.post(`/captures/${captureId}/comments`, { id, text });
  return data;
};

/** @returns {Promise<Capture>} */
export const requestCommentDeletion = async (client, captureId, commentId) => {
  const { data } = await client.delete(`/captures/${captureId}/comments/${commentId}`);
  return data;
};
