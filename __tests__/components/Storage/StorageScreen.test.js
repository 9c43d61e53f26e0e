import { screen } from '@testing-library/react-native';

import { createProject } from '../../../dev/apiClient/projects';
import { setProjectKeptOffline } from '../../../tools/actions/manageStorage';
import { createTestTeam } from '../../support/createTestTeam';
import { renderScreen, startScreenPhone } from '../../support/renderScreen';

let projectId, phone;

beforeEach(async () => {
  const { team } = await createTestTeam();
  ({ id: projectId } = await createProject(team.admin));
  phone = await startScreenPhone({ account: team.member });
  await phone.takePhoto({ projectId, content: Buffer.alloc(40_000) });
  await phone.finishSync();
});

it('frees the uploaded originals after a confirmation', async () => {
  const { user } = renderScreen(phone, 'Storage');

  await user.press(await screen.findByRole('button', { name: 'Free up 40 KB' }));
  await user.press(await screen.findByRole('button', { name: 'Free up space' }));

  expect(await screen.findByText('40 KB freed')).toBeOnTheScreen();
});

it('disables freeing offline', async () => {
  phone.controls.setConnectionType('none');

  renderScreen(phone, 'Storage');

  expect(await screen.findByRole('button', { name: /Free up/ })).toBeDisabled();
});

it('says that a kept project waits for Wi-Fi', async () => {
  phone.controls.setConnectionType('cellular');
  await setProjectKeptOffline(phone.session, { projectId, isKeptOffline: true });

  renderScreen(phone, 'Storage');

  expect(await screen.findByText(/^Waiting for Wi-Fi/)).toBeOnTheScreen();
});

it('explains that downloads pause on a full phone', async () => {
  phone.controls.setFreeBytes(300_000_000);

  renderScreen(phone, 'Storage');

  expect(await screen.findByText('This phone is almost full')).toBeOnTheScreen();
});
