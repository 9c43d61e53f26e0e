/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AddedTag']>} */
export const postCaptureTag = async (client, captureId, { name, tagId }) => {
  const { data } = await client.post(`/captures/${captureId}/tags`, { name, tagId });
  return data;
};

/** @returns {Promise<Schemas['Capture']>} */
export const requestCaptureTagRemoval = async (client, captureId, { name, tagId }) => {
  const { data } = await client.delete(`/captures/${captureId}/tags`, { params: { name, tagId } });
  return data;
};

/** @returns {Promise<Schemas['Tag']>} */
export const patchTag = async (client, tagId, { name }) => {
  const { data } = await client.patch(`/tags/${tagId}`, { name });
  return data;
};

/** @returns {Promise<null>} */
export const requestTagDeletion = async (client, tagId) => {
  const { data } = await client.delete(`/tags/${tagId}`);
  return data;
};
