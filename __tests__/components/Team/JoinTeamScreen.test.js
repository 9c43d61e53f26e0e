import { fireEvent, screen } from '@testing-library/react-native';

import { signUp } from '../../../dev/apiClient/accounts';
import { createTestTeam } from '../../support/createTestTeam';
import { answerMatching, buildErrorResponse } from '../../support/interceptors';
import { renderApp, startScreenPhone } from '../../support/renderScreen';

const renderJoinScreen = async () => {
  const { server, team } = await createTestTeam();
  const { url } = await team.admin.api.post('/invites', { kind: 'link', role: 'viewer' });
  const account = await signUp(server, { email: 'sam@example.com', displayName: 'Sam Becker' });
  const phone = await startScreenPhone({ account });
  const { user } = await renderApp(phone);
  await user.press(await screen.findByRole('button', { name: 'Join a team' }));
  return { phone, user, url };
};

const scanCode = async (user, data) => {
  await user.press(screen.getByRole('button', { name: 'Scan a QR code' }));
  fireEvent(await screen.findByTestId('camera-view'), 'barcodeScanned', { type: 'qr', data });
};

it('joins from a message on the clipboard', async () => {
  const { phone, user, url } = await renderJoinScreen();
  phone.controls.setClipboardText(`Use this: ${url}, thanks`);
  await user.press(screen.getByRole('button', { name: 'Paste' }));

  await user.press(screen.getByRole('button', { name: 'Join team' }));

  expect(await screen.findByText('You joined Ridgeline Roofing.')).toBeOnTheScreen();
});

it('joins from a scanned code', async () => {
  const { user, url } = await renderJoinScreen();

  await scanCode(user, url);

  expect(await screen.findByText('You joined Ridgeline Roofing.')).toBeOnTheScreen();
});

it('says when a scanned code is something else', async () => {
  const { user } = await renderJoinScreen();

  await scanCode(user, 'PANEL-4');

  expect(await screen.findByText('This code isn’t a join link.')).toBeOnTheScreen();
});

it.each([
  ['invite_expired', 410, /^This invite has expired/],
  ['invite_revoked', 410, /^This invite was revoked/],
  ['invite_used', 410, /^This invite was already used/],
  ['invite_email_mismatch', 403, /^This invite is for another email/],
  ['not_found', 404, /^We can’t find this invite/],
])('explains %s', async (code, status, expectedMessage) => {
  const { phone, user, url } = await renderJoinScreen();
  const isAcceptance = ({ path }) => path === '/invites/accept';
  phone.interceptRequests(answerMatching(isAcceptance, () => buildErrorResponse(status, code)));
  await user.paste(screen.getByLabelText('Join link'), url);

  await user.press(screen.getByRole('button', { name: 'Join team' }));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
