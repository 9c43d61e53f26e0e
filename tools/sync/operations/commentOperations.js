import { postComment, requestCommentDeletion } from '../../api/comments';

const appendComment = (capture, comment) =>
  capture.comments.some(({ id }) => id === comment.id)
    ? capture
    : { ...capture, comments: [...capture.comments, comment] };

export const commentOperations = {
  addComment: {
    entityType: 'capture',
    applyPayload: (capture, comment) => capture && appendComment(capture, comment),
    sendRequest: (client, { entityId, payload }) => postComment(client, entityId, payload),
  },
  deleteComment: {
    entityType: 'capture',
    applyPayload: (capture, { commentId }) =>
      capture && { ...capture, comments: capture.comments.filter(({ id }) => id !== commentId) },
    sendRequest: (client, { entityId, payload }) =>
      requestCommentDeletion(client, entityId, payload.commentId),
  },
};
