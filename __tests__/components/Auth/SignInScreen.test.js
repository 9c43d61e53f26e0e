import { fireEvent, screen } from '@testing-library/react-native';

import { createProject } from '../../../dev/apiClient/projects';
import { createTestTeam } from '../../support/createTestTeam';
import { answerMatching, buildErrorResponse, dropConnection } from '../../support/interceptors';
import { renderApp, startScreenPhone } from '../../support/renderScreen';

const renderSignedOutApp = async () => {
  const { server, team } = await createTestTeam();
  const phone = await startScreenPhone({ server });
  const { user } = await renderApp(phone);
  return { server, team, phone, user };
};

const requestCode = async (user, email) => {
  await user.paste(await screen.findByLabelText('Work email'), email);
  await user.press(screen.getByRole('button', { name: 'Email me a code' }));
};

const enterEmailedCode = async ({ server, email }) => {
  const field = await screen.findByLabelText('6-digit code');
  fireEvent.changeText(field, server.inbox.listMessages(email).at(-1).code);
};

it('signs in by code whatever the case and spacing of the address', async () => {
  const { server, user } = await renderSignedOutApp();
  await requestCode(user, ' Marc@Example.COM ');

  await enterEmailedCode({ server, email: 'marc@example.com' });

  expect(await screen.findByRole('tab', { name: 'Camera' })).toBeSelected();
});

it('asks a new user for a name and then for a team', async () => {
  const { server, user } = await renderSignedOutApp();
  await requestCode(user, 'sam@example.com');
  await enterEmailedCode({ server, email: 'sam@example.com' });

  await user.paste(await screen.findByLabelText('Your name'), 'Sam Becker');
  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByRole('button', { name: 'Create a team' })).toBeEnabled();
});

it('shows an invalid address at the field and sends nothing', async () => {
  const { phone, user } = await renderSignedOutApp();

  await requestCode(user, 'marc@example');

  expect(await screen.findByText(/^Enter an email like/)).toBeOnTheScreen();
  expect(phone.requests).toEqual([]);
});

it.each([
  ['wrong_code', 400, /^That code isn’t right/],
  ['code_expired', 400, /^That code has expired/],
  ['too_many_attempts', 429, 'Too many tries. Ask for a new code.'],
])('explains %s', async (code, status, expectedMessage) => {
  const { phone, user } = await renderSignedOutApp();
  const isVerification = ({ path }) => path === '/auth/verify';
  phone.interceptRequests(answerMatching(isVerification, () => buildErrorResponse(status, code)));
  await requestCode(user, 'marc@example.com');

  await user.paste(await screen.findByLabelText('6-digit code'), '123456');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('explains a wrong password', async () => {
  const { user } = await renderSignedOutApp();
  await user.paste(await screen.findByLabelText('Work email'), 'marc@example.com');
  await user.press(screen.getByRole('button', { name: 'Use a password' }));
  await user.paste(screen.getByLabelText('Password'), 'not the password');

  await user.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText('The email or password isn’t right.')).toBeOnTheScreen();
});

it('disables sign-in offline', async () => {
  const { phone } = await renderSignedOutApp();

  phone.controls.setConnectionType('none');

  expect(await screen.findByText('Connect to use this')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Email me a code' })).toBeDisabled();
});

it('retries after the server was unreachable', async () => {
  const { phone, user } = await renderSignedOutApp();
  phone.interceptRequests(dropConnection);
  await requestCode(user, 'marc@example.com');
  await screen.findByText('Connect to use this');
  phone.stopIntercepting();

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

it('keeps the queue through an expired session', async () => {
  const { server, team } = await createTestTeam();
  const project = await createProject(team.admin);
  const phone = await startScreenPhone({ account: team.member });
  phone.controls.setConnectionType('none');
  await phone.takePhoto({ projectId: project.id });
  const { user } = await renderApp(phone);
  await team.member.api.post('/auth/sign-out', { refreshToken: team.member.refreshToken });
  phone.controls.setConnectionType('cellular');
  await screen.findByText(/^You were signed out/);

  await user.press(screen.getByRole('button', { name: 'Email me a code' }));
  await enterEmailedCode({ server, email: team.member.email });

  expect(await screen.findByRole('tab', { name: 'Uploads, 1 waiting' })).toBeOnTheScreen();
});
