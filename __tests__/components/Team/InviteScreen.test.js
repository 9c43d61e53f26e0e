import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { signUp } from '../../../dev/apiClient/accounts';
import { createTestTeam } from '../../support/createTestTeam';
import { renderApp, startScreenPhone } from '../../support/renderScreen';

let invite, phone, team;

beforeEach(async () => {
  let server;
  ({ server, team } = await createTestTeam());
  invite = await team.admin.api.post('/invites', { kind: 'link', role: 'viewer' });
  const account = await signUp(server, { email: 'sam@example.com', displayName: 'Sam Becker' });
  phone = await startScreenPhone({ account });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(invite.url);
});

it('names the team, the inviter and the role', async () => {
  await renderApp(phone);

  expect(await screen.findByRole('heading', { name: 'Ridgeline Roofing' })).toBeOnTheScreen();
  expect(screen.getByText('Ada Moreno invited you to this team.')).toBeOnTheScreen();
  expect(screen.getByText('Viewer')).toBeOnTheScreen();
});

it('joins the team', async () => {
  const { user } = await renderApp(phone);

  await user.press(await screen.findByRole('button', { name: 'Join team' }));

  expect(await screen.findByText('You joined Ridgeline Roofing.')).toBeOnTheScreen();
});

it('explains a revoked invite before any tap', async () => {
  await team.admin.api.post(`/invites/${invite.id}/revoke`);

  await renderApp(phone);

  expect(await screen.findByText(/^This invite was revoked/)).toBeOnTheScreen();
});

it('loads the invite when the connection returns', async () => {
  phone.controls.setConnectionType('none');
  await renderApp(phone);
  await screen.findByText('Connect to see this invite');

  phone.controls.setConnectionType('wifi');

  expect(await screen.findByRole('button', { name: 'Join team' })).toBeEnabled();
});
