/** @returns {Promise<import('./schema').components['schemas']['Trash']>} */
export const fetchTrash = async (client, { cursor }) => {
  const { data } = await client.get('/trash', { params: { cursor } });
  return data;
};
