import { getCurrentTime } from '../domain/captureTime';
import { commitEdit } from '../sync/enqueueEdits';

export const addComment = (session, { captureId, text }) => {
  const { services, stores, userId } = session;
  const payload = {
    id: services.createId(),
    authorId: userId,
    authorName: stores.account.getState().user.displayName,
    text: text.trim(),
    createdAt: getCurrentTime(services.clock),
  };
  return commitEdit(session, { operation: 'addComment', entityId: captureId, payload });
};

export const deleteComment = (session, { captureId, commentId }) =>
  commitEdit(session, { operation: 'deleteComment', entityId: captureId, payload: { commentId } });
