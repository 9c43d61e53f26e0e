import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createProject } from '../../../dev/apiClient/projects';
import { createTestTeam } from '../../support/createTestTeam';
import { renderApp, startScreenPhone } from '../../support/renderScreen';

it('opens a member on Camera without a connection', async () => {
  const { team } = await createTestTeam();
  const phone = await startScreenPhone({ account: team.member });
  phone.controls.setConnectionType('none');
  await phone.restartApp();

  await renderApp(phone);

  expect(await screen.findByRole('tab', { name: 'Camera' })).toBeSelected();
});

it('opens a viewer on Projects, without Camera or Uploads', async () => {
  const { team } = await createTestTeam();

  await renderApp(await startScreenPhone({ account: team.viewer }));

  expect(await screen.findByRole('tab', { name: 'Projects' })).toBeSelected();
  expect(screen.queryByRole('tab', { name: /Camera|Uploads/ })).toBeNull();
});

describe('with an unsent photo', () => {
  const renderAppWithUnsentPhoto = async () => {
    const { team } = await createTestTeam();
    const project = await createProject(team.admin);
    const phone = await startScreenPhone({ account: team.member });
    phone.controls.setConnectionType('cellular');
    await phone.takePhoto({ projectId: project.id });
    await renderApp(phone);
    return team;
  };

  it('keeps Uploads for a demoted member', async () => {
    const team = await renderAppWithUnsentPhoto();

    await team.admin.api.patch(`/members/${team.member.id}`, { role: 'viewer' });

    await screen.findByText('Your role is now Viewer.');
    expect(await screen.findByRole('tab', { name: 'Uploads, 1 waiting' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Camera' })).toBeNull();
  });

  it('keeps Uploads for a removed member', async () => {
    const team = await renderAppWithUnsentPhoto();

    await team.admin.api.delete(`/members/${team.member.id}`);

    await screen.findByText('You’re no longer in Ridgeline Roofing.');
    expect(await screen.findByRole('tab', { name: 'Uploads, 1 waiting' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Projects' })).toBeNull();
  });
});

it('opens the account once secure storage can be read', async () => {
  const { team } = await createTestTeam();
  const phone = await startScreenPhone({ account: team.viewer });
  phone.controls.setSecureStorageLocked(true);
  await phone.restartApp();
  const { user } = await renderApp(phone);
  await screen.findByText('Unlock your phone');
  phone.controls.setSecureStorageLocked(false);

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Projects' })).toBeOnTheScreen();
});

it('shows a deep link for confirmation without accepting it', async () => {
  const { team } = await createTestTeam();
  const phone = await startScreenPhone({ account: team.viewer });
  const { token } = await team.admin.api.post('/invites', { kind: 'link', role: 'member' });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(`fieldjobphoto://join/${token}`);

  await renderApp(phone);

  expect(await screen.findByRole('button', { name: 'Join team' })).toBeOnTheScreen();
  expect(phone.requests.map(({ path }) => path)).not.toContain('/invites/accept');
});

it("saves the phone's language on the account", async () => {
  const { team } = await createTestTeam();
  const phone = await startScreenPhone({ account: team.viewer });
  phone.controls.setLocale('es-MX');

  await renderApp(phone);

  await waitFor(async () =>
    expect(await team.viewer.api.get('/me')).toMatchObject({ locale: 'es' }),
  );
});
