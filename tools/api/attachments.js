/** @returns {Promise<import('./schema').components['schemas']['Attachment']>} */
export const postAttachment = async (client, attachment) => {
  const { data } = await client.post('/attachments', attachment);
  return data;
};

/** @returns {Promise<null>} */
export const requestAttachmentDeletion = async (client, attachmentId) => {
  const { data } = await client.delete(`/attachments/${attachmentId}`);
  return data;
};

export const getAttachmentFileRoute = (attachmentId) => `/attachments/${attachmentId}/file`;
