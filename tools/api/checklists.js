/** @typedef {import('./schema').components['schemas']['Checklist']} Checklist */

/** @returns {Promise<Checklist>} */
export const postChecklist = async (client, checklist) => {
  const { data } = await client.post('/checklists', checklist);
  return data;
};

/** @returns {Promise<Checklist>} */
export const patchChecklist = async (client, checklistId, fields) => {
  const { data } = await client.patch(`/checklists/${checklistId}`, fields);
  return data;
};

/** @returns {Promise<null>} */
export const requestChecklistDeletion = async (client, checklistId) => {
  const { data } = await client.delete(`/checklists/${checklistId}`);
  return data;
};

/** @returns {Promise<Checklist>} */
export const postItems = async (client, checklistId, items) => {
  const { data } = await client.post(`/checklists/${checklistId}/items`, { items });
  return data;
};

/** @returns {Promise<Checklist>} */
export const patchItem = async (client, checklistId, itemId, fields) => {
  const { data } = await client.patch(`/checklists/${checklistId}/items/${itemId}`, fields);
  return data;
};

/** @returns {Promise<Checklist>} */
export const requestItemRemoval = async (client, checklistId, itemId) => {
  const { data } = await client.delete(`/checklists/${checklistId}/items/${itemId}`);
  return data;
};

/** @returns {Promise<Checklist>} */
export const postItemRestore = async (client, checklistId, itemId) => {
  const { data } = await client.post(`/checklists/${checklistId}/items/${itemId}/restore`);
  return data;
};
