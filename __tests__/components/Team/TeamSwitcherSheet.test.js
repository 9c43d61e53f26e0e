import { screen } from '@testing-library/react-native';

import { createTestTeam } from '../../support/createTestTeam';
import { answerMatching, loseReply } from '../../support/interceptors';
import { renderApp, startScreenPhone } from '../../support/renderScreen';

const openSwitcher = async (account) => {
  const phone = await startScreenPhone({ account });
  const { user } = await renderApp(phone);
  await user.press(await screen.findByRole('tab', { name: 'Account' }));
  await user.press(await screen.findByRole('button', { name: 'Ridgeline Roofing · Viewer' }));
  return { phone, user };
};

it('applies the role of the team that is switched to', async () => {
  const { team } = await createTestTeam();
  await team.viewer.api.post('/teams', { name: 'Olsen Inspections' });
  const { user } = await openSwitcher(team.viewer);

  await user.press(screen.getByRole('radio', { name: /Olsen Inspections/ }));

  expect(await screen.findByRole('tab', { name: 'Camera' })).toBeSelected();
});

it('creates one team when the first reply is lost', async () => {
  const { team } = await createTestTeam();
  const { phone, user } = await openSwitcher(team.viewer);
  await user.press(screen.getByRole('button', { name: 'Create a team' }));
  await user.paste(screen.getByLabelText('Team name'), 'Olsen Inspections');
  phone.interceptRequests(answerMatching(({ path }) => path === '/teams', loseReply));
  await user.press(screen.getByRole('button', { name: 'Create team' }));
  await screen.findByText('Connect to use this');
  phone.stopIntercepting();

  await user.press(screen.getByRole('button', { name: 'Create team' }));

  await screen.findByRole('tab', { name: 'Camera' });
  expect((await team.viewer.api.get('/me')).memberships).toHaveLength(2);
});
