import { randomUUID } from 'node:crypto';

/** Adds `content` to a project as a file, and resolves with the attachment. */
export const uploadAttachment = async (
  { api },
  { projectId, name = 'Permit.pdf', content = Buffer.from('%PDF-1.7\n%%EOF\n') },
) => {
  const fields = { id: randomUUID(), projectId, name, sizeBytes: content.length };
  const attachment = await api.post('/attachments', fields);
  await api.uploadFile(`/attachments/${attachment.id}/file`, content);
  return attachment;
};
