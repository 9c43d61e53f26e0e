import { buildCreatedResponse } from '../responses';
import { getPublicName } from '../users';

export const addComment = ({ team, user, params, body }) => {
  const capture = team.getEntity('capture', params.captureId);
  if (capture.comments.some(({ id }) => id === body.id)) return capture;
  const comment = {
    ...body,
    authorId: user.id,
    authorName: getPublicName(user),
    createdAt: new Date().toISOString(),
  };
  return buildCreatedResponse(
    team.updateEntity('capture', capture.id, { comments: [...capture.comments, comment] }),
  );
};

export const deleteComment = ({ team, params }) => {
  const { comments } = team.getEntity('capture', params.captureId);
  return team.updateEntity('capture', params.captureId, {
    comments: comments.filter(({ id }) => id !== params.commentId),
  });
};
