import { addComment } from '../../apiClient/comments';

export const seedComments = async ({ admin, member, captures, stainCapture }) => {
  const comments = [
    [admin, stainCapture, 'The adjuster wants a moisture reading next to this one.'],
    [member, stainCapture, 'Took one this morning. The drywall still reads 28%.'],
    [admin, captures.roof[0], 'Good shot of the hail hits. Use it on the report cover.'],
  ];
  for (const [author, capture, text] of comments) {
    await addComment(author, { captureId: capture.id, text });
  }
};
