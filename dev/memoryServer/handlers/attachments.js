import { createEntityOnce } from '../createEntityOnce';
import { buildFileResponse, receiveFile } from '../files';

export const createAttachment = ({ team, user, body }) =>
  createEntityOnce(team, 'attachment', {
    authorId: user.id,
    contentType: 'application/octet-stream',
    uploadState: 'pending',
    createdAt: new Date().toISOString(),
    deletedAt: null,
    ...body,
  });

export const deleteAttachment = ({ team, params }) =>
  team.deleteEntity('attachment', params.attachmentId);

export const uploadAttachmentFile = (context) => {
  const { team, params } = context;
  const attachment = team.getEntity('attachment', params.attachmentId, { includeDeleted: true });
  const acknowledgement = receiveFile(context, attachment);
  team.updateEntity('attachment', attachment.id, { uploadState: acknowledgement.uploadState });
  return acknowledgement;
};

export const downloadAttachmentFile = ({ team, params }) => {
  const { id, contentType } = team.getEntity('attachment', params.attachmentId);
  return buildFileResponse(team, id, contentType);
};
