/** @typedef {import('./schema').components['schemas']['Capture']} Capture */

/** @returns {Promise<Capture>} */
export const postAnnotation = async (client, captureId, { id, layer }) => {
  const { data } = await client.post(`/captures/${captureId}/annotations`, { id, layer });
  return data;
};

/** @returns {Promise<Capture>} */
export const requestAnnotationRemoval = async (client, captureId) => {
  const { data } = await client.delete(`/captures/${captureId}/annotation`);
  return data;
};
