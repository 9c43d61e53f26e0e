/** @typedef {import('./schema').components['schemas']['Project']} Project */

/** @returns {Promise<Project>} */
export const postProject = async (client, project) => {
  const { data } = await client.post('/projects', project);
  return data;
};

/** @returns {Promise<Project>} */
export const patchProject = async (client, projectId, fields) => {
  const { data } = await client.patch(`/projects/${projectId}`, fields);
  return data;
};

/** @returns {Promise<null>} */
export const requestProjectDeletion = async (client, projectId) => {
  const { data } = await client.delete(`/projects/${projectId}`);
  return data;
};

/** @returns {Promise<Project>} */
export const postProjectRestore = async (client, projectId) => {
  const { data } = await client.post(`/projects/${projectId}/restore`);
  return data;
};

/** @returns {Promise<Project>} The target project. */
export const postProjectMerge = async (client, projectId, { targetProjectId }) => {
  const { data } = await client.post(`/projects/${projectId}/merge`, { targetProjectId });
  return data;
};
