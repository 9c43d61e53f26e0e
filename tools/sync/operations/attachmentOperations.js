import { postAttachment, requestAttachmentDeletion } from '../../api/attachments';
import { markUploadsRestored } from '../../database/uploads';

export const attachmentOperations = {
  createAttachment: {
    entityType: 'attachment',
    isCreate: true,
    getParentIds: ({ projectId }) => [projectId],
    applyPayload: (attachment, payload) => attachment ?? { uploadState: 'pending', ...payload },
    sendRequest: (client, { payload: { id, projectId, name, sizeBytes } }) =>
      postAttachment(client, { id, projectId, name, sizeBytes }),
  },
  deleteAttachment: {
    entityType: 'attachment',
    isDelete: true,
    applyPayload: () => null,
    sendRequest: (client, { entityId }) => requestAttachmentDeletion(client, entityId),
    onRefused: markUploadsRestored,
  },
};
