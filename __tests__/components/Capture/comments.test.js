import { screen } from '@testing-library/react-native';

import { addComment } from '../../../dev/apiClient/comments';
import { findButton } from '../../support/openCamera';
import { startCapturePhone } from '../../support/startCapturePhone';

const openComments = async ({ role, authorRole }) => {
  const context = await startCapturePhone({ role });
  const { team, capture, phone, openScreen } = context;
  await addComment(team[authorRole], { captureId: capture.id, text: 'Needs a second look' });
  await phone.finishSync();
  const { user } = openScreen('Capture', { initialSheet: 'comments' });
  await screen.findByText('Needs a second look');
  return { ...context, user };
};

it('shows a comment written offline at once, and sends it later', async () => {
  const { phone, user, getServerCapture } = await openComments({ authorRole: 'admin' });
  phone.controls.setConnectionType('none');
  await user.paste(screen.getByLabelText('Write a comment'), 'On my way');

  await user.press(await findButton('Send the comment'));

  await screen.findByText('On my way');
  phone.controls.setConnectionType('wifi');
  expect((await getServerCapture()).comments[1].text).toBe('On my way');
});

it('lets an admin delete a teammate’s comment', async () => {
  const { user, getServerCapture } = await openComments({ role: 'admin', authorRole: 'member' });
  await user.press(await findButton('Delete the comment'));

  await user.press(await findButton('Delete'));

  await screen.findByText('No comments yet');
  expect((await getServerCapture()).comments).toEqual([]);
});

it('does not let a member delete a teammate’s comment', async () => {
  await openComments({ role: 'member', authorRole: 'admin' });

  expect(screen.queryByRole('button', { name: 'Delete the comment' })).toBeNull();
});

it('gives a viewer no comment field', async () => {
  await openComments({ role: 'viewer', authorRole: 'member' });

  expect(screen.queryByLabelText('Write a comment')).toBeNull();
});
