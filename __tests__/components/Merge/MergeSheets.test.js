import { screen } from '@testing-library/react-native';

import { createProject } from '../../../dev/apiClient/projects';
import { createTestTeam } from '../../support/createTestTeam';
import { answerMatching, buildErrorResponse } from '../../support/interceptors';
import { findButton } from '../../support/openCamera';
import { renderScreen } from '../../support/renderScreen';
import { startPhone } from '../../support/startPhone';

let phone, source, target, team;

beforeEach(async () => {
  ({ team } = await createTestTeam());
  source = await createProject(team.admin);
  target = await createProject(team.admin, { name: 'New build', address: '408 Larch Ave' });
  phone = await startPhone({ account: team.admin });
});

const openMenu = async (targetPhone = phone) => {
  const view = renderScreen(targetPhone, 'Project', { projectId: source.id });
  await view.user.press(await findButton('More options'));
  return view;
};

const confirmMerge = async (user) => {
  await user.press(await findButton('Merge into another project'));
  await user.press(await screen.findByText(target.address));
  await user.press(await findButton('Merge projects'));
};

it('opens the surviving project after the merge', async () => {
  const { user, navigation } = await openMenu();

  await confirmMerge(user);

  await screen.findByText('Merged into 408 Larch Ave');
  expect(navigation.getRootState().routes.at(-1).params).toEqual({ projectId: target.id });
});

it('shows why the server refused the merge', async () => {
  const isMerge = ({ path }) => path.endsWith('/merge');
  phone.interceptRequests(answerMatching(isMerge, () => buildErrorResponse(409, 'project_busy')));
  const { user } = await openMenu();

  await confirmMerge(user);

  expect(await screen.findByText(/is still being made/)).toBeOnTheScreen();
});

it('disables the merge offline', async () => {
  phone.controls.setConnectionType('none');

  await openMenu();

  expect(await screen.findByRole('button', { name: /Merge into another project/ })).toBeDisabled();
});

it('offers a member no merge', async () => {
  await openMenu(await startPhone({ account: team.member }));

  await findButton('Project files');
  expect(screen.queryByText('Merge into another project')).toBeNull();
});
