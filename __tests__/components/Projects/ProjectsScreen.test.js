import { screen, waitFor } from '@testing-library/react-native';

import { createProject } from '../../../dev/apiClient/projects';
import { createTestTeam } from '../../support/createTestTeam';
import { renderScreen, startScreenPhone } from '../../support/renderScreen';

const OAK_STREET = { lat: 41.87811, lng: -87.6298 };

let team;

beforeEach(async () => {
  ({ team } = await createTestTeam());
});

const renderProjects = async (account, position = null) => {
  const phone = await startScreenPhone({ account });
  phone.controls.setPosition(position);
  return renderScreen(phone, 'Tabs', { screen: 'Projects' });
};

it('shows the empty state to a member of a new team', async () => {
  await renderProjects(team.member);

  expect(await screen.findByText('No projects yet — create one')).toBeVisible();
});

it('shows the list when a failed database read is retried', async () => {
  await createProject(team.admin);
  const phone = await startScreenPhone({ account: team.viewer });
  const selectRowsSpy = jest
    .spyOn(phone.session.database, 'selectRows')
    .mockRejectedValue(new Error('disk I/O error'));
  const { user } = renderScreen(phone, 'Tabs', { screen: 'Projects' });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  selectRowsSpy.mockRestore();

  await user.press(retryButton);

  expect(await screen.findByText('12 Oak St')).toBeOnTheScreen();
});

it('offers a viewer no way to create a project', async () => {
  await createProject(team.admin);

  await renderProjects(team.viewer);

  await screen.findByText('12 Oak St');
  expect(screen.queryByRole('button', { name: 'New project' })).toBeNull();
});

it('narrows the list to the projects that match the search', async () => {
  await createProject(team.admin);
  await createProject(team.admin, { name: 'New build', address: '408 Larch Ave' });
  const { user } = await renderProjects(team.member);

  await user.type(await screen.findByPlaceholderText('Search name or address'), 'larch');

  await waitFor(() => expect(screen.queryByText('12 Oak St')).toBeNull());
  expect(screen.getByText('408 Larch Ave')).toBeOnTheScreen();
});

it('repeats a search with no match among the archived projects', async () => {
  const project = await createProject(team.admin, { address: '408 Larch Ave' });
  await team.admin.api.patch(`/projects/${project.id}`, { status: 'archived' });
  const { user } = await renderProjects(team.member);
  await user.paste(await screen.findByPlaceholderText('Search name or address'), 'larch');

  await user.press(await screen.findByRole('button', { name: 'Search archived projects' }));

  expect(await screen.findByText('408 Larch Ave')).toBeOnTheScreen();
});

it('marks the project that the user is standing at', async () => {
  await createProject(team.admin, OAK_STREET);

  await renderProjects(team.member, OAK_STREET);

  expect(await screen.findByText('You are here')).toBeOnTheScreen();
});
