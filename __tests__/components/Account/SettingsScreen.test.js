import { screen } from '@testing-library/react-native';

import { createProject } from '../../../dev/apiClient/projects';
import { lightTheme } from '../../../constants/theme';
import { createTestTeam } from '../../support/createTestTeam';
import { answerMatching, buildJsonResponse } from '../../support/interceptors';
import { renderScreen, startScreenPhone } from '../../support/renderScreen';

const renderSettings = async (role) => {
  const { team } = await createTestTeam();
  const project = await createProject(team.admin);
  const phone = await startScreenPhone({ account: team[role] });
  const { user } = renderScreen(phone, 'Settings');
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
  await screen.findByText('This phone');
  return { phone, projectId: project.id, user, pressButton };
};

const pickFile = async ({ controls }, content) =>
  controls.setPickedFiles([{ uri: await controls.writePickerFile({ content, extension: 'png' }) }]);

it('turns the Wi-Fi rule off', async () => {
  const { phone, user } = await renderSettings('member');

  await user.press(screen.getByRole('switch', { name: 'Upload over Wi-Fi only', checked: true }));

  expect(phone.runtime.stores.settings.getState().wifiOnly).toBe(false);
});

it('overrides the language', async () => {
  const { user, pressButton } = await renderSettings('member');
  await pressButton(/^Language/);

  await user.press(screen.getByRole('radio', { name: 'Français' }));

  expect(await screen.findByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
});

it('applies the light theme', async () => {
  const { user, pressButton } = await renderSettings('member');
  await pressButton(/^Theme/);

  await user.press(screen.getByRole('radio', { name: /^Light/ }));

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: lightTheme.colors.text,
  });
});

it('changes the display name', async () => {
  const { user, pressButton } = await renderSettings('member');
  await pressButton(/^Your name/);

  await user.paste(screen.getByLabelText('Your name'), 'Marc D.');
  await pressButton('Save');

  expect(await screen.findByText('Marc D.')).toBeOnTheScreen();
});

it('keeps a refused password and says why', async () => {
  const { phone, user, pressButton } = await renderSettings('member');
  const refusal = { code: 'validation_error', fields: { password: ['password_too_common'] } };
  const isPasswordChange = ({ path }) => path === '/me/password';
  phone.interceptRequests(answerMatching(isPasswordChange, () => buildJsonResponse(refusal, 400)));
  await pressButton(/^Password/);

  await user.paste(screen.getByLabelText('New password'), 'password');
  await pressButton('Save');

  expect(await screen.findByText(/too easy to guess/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('password');
});

it('counts unsent items in the sign-out warning', async () => {
  const { phone, projectId, pressButton } = await renderSettings('member');
  phone.controls.setConnectionType('none');
  await phone.takePhoto({ projectId });
  await phone.takePhoto({ projectId });

  await pressButton('Sign out');

  expect(await screen.findByText(/^2 items haven’t uploaded/)).toBeOnTheScreen();
});

describe('logo', () => {
  it('is hidden from a member', async () => {
    await renderSettings('member');

    expect(screen.queryByText('Company logo')).toBeNull();
  });

  it('shows after an admin uploads it', async () => {
    const { phone, pressButton } = await renderSettings('admin');
    await pickFile(phone, 'logo bytes');

    await pressButton(/^Company logo/);

    expect(await screen.findByLabelText('Current logo')).toBeOnTheScreen();
  });

  it('is refused over 10 MB before any request', async () => {
    const { phone, pressButton } = await renderSettings('admin');
    await pickFile(phone, Buffer.alloc(11_000_000));

    await pressButton(/^Company logo/);

    expect(await screen.findByText('Choose a logo of 10 MB or less.')).toBeOnTheScreen();
    expect(phone.requests.map(({ path }) => path)).not.toContain('/team/logo');
  });
});
