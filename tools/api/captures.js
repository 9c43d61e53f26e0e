/** @typedef {import('./schema').components['schemas']['Capture']} Capture */

/** @returns {Promise<Capture>} */
export const postCapture = async (client, capture) => {
  const { data } = await client.post('/captures', capture);
  return data;
};

/** @returns {Promise<Capture>} */
export const fetchCapture = async (client, captureId) => {
  const { data } = await client.get(`/captures/${captureId}`);
  return data;
};

/** @returns {Promise<Capture>} */
export const patchCapture = async (client, captureId, fields) => {
  const { data } = await client.patch(`/captures/${captureId}`, fields);
  return data;
};

/** @returns {Promise<null>} */
export const requestCaptureDeletion = async (client, captureId) => {
  const { data } = await client.delete(`/captures/${captureId}`);
  return data;
};

/** @returns {Promise<Capture>} */
export const postCaptureRestore = async (client, captureId) => {
  const { data } = await client.post(`/captures/${captureId}/restore`);
  return data;
};

export const getCaptureFileRoute = (captureId, variant) =>
  `/captures/${captureId}/file?variant=${variant}`;
