import { screen } from '@testing-library/react-native';

import { createProject } from '../../../dev/apiClient/projects';
import { createTestTeam } from '../../support/createTestTeam';
import { renderScreen, startScreenPhone } from '../../support/renderScreen';

let phone;
let user;

beforeEach(async () => {
  const { team } = await createTestTeam();
  await createProject(team.admin, { name: 'Storm damage', address: '12 Oak St' });
  phone = await startScreenPhone({ account: team.member });
  ({ user } = renderScreen(phone, 'ProjectForm'));
});

it('asks for an address or a name', async () => {
  await user.press(await screen.findByRole('button', { name: 'Create project' }));

  expect(await screen.findByText('Enter an address or a job name.')).toBeOnTheScreen();
});

it('warns about another project at the same address', async () => {
  await user.paste(await screen.findByLabelText('Address'), '12 oak street');

  expect(await screen.findByText('“Storm damage” is already at this address.')).toBeOnTheScreen();
});

it('pins the current position', async () => {
  phone.controls.setPosition({ lat: 41.87811, lng: -87.6298 });

  await user.press(await screen.findByText('Pin my current position'));

  expect(await screen.findByText('41.87811, -87.62980')).toBeOnTheScreen();
});

it('explains a denied location permission', async () => {
  phone.controls.setPermission('location', 'denied');

  await user.press(await screen.findByText('Pin my current position'));

  expect(await screen.findByText('Location is off for this app.')).toBeOnTheScreen();
});
