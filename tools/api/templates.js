/** @typedef {import('./schema').components['schemas']['ChecklistTemplate']} ChecklistTemplate */

/** @returns {Promise<ChecklistTemplate>} */
export const postTemplate = async (client, template) => {
  const { data } = await client.post('/checklist-templates', template);
  return data;
};

/** @returns {Promise<ChecklistTemplate>} */
export const patchTemplate = async (client, templateId, fields) => {
  const { data } = await client.patch(`/checklist-templates/${templateId}`, fields);
  return data;
};

/** @returns {Promise<null>} */
export const requestTemplateDeletion = async (client, templateId) => {
  const { data } = await client.delete(`/checklist-templates/${templateId}`);
  return data;
};
