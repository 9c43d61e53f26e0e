import { createCapture } from '../../dev/apiClient/captures';
import { addComment } from '../../dev/apiClient/comments';
import { test as contractTest, expect } from '../support/contractFixtures';

const test = contractTest.extend({
  capture: async ({ team: { member }, project }, provide) => {
    const { id } = await createCapture(member, { projectId: project.id });
    await provide(await addComment(member, { captureId: id, text: 'Check the flashing' }));
  },
});

test('a comment is part of its capture', ({ team: { member }, capture }) => {
  expect(capture.comments).toMatchObject([{ authorId: member.id, text: 'Check the flashing' }]);
});

test('a repeated comment is stored once', async ({ team: { member }, capture }) => {
  const [{ id, text }] = capture.comments;

  const { comments } = await member.api.post(`/captures/${capture.id}/comments`, { id, text });

  expect(comments).toHaveLength(1);
});

test('a deleted comment leaves its capture', async ({ team: { member }, capture }) => {
  const [{ id }] = capture.comments;

  const { comments } = await member.api.delete(`/captures/${capture.id}/comments/${id}`);

  expect(comments).toEqual([]);
});
