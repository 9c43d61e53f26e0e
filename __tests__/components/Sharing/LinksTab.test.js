import { screen } from '@testing-library/react-native';

import { createLink } from '../../../dev/apiClient/links';
import { answerMatching, buildErrorResponse } from '../../support/interceptors';
import { renderScreen } from '../../support/renderScreen';
import { startMemberPhone } from '../../support/startMemberPhone';
import { startPhone } from '../../support/startPhone';

let phone, projectId, team;

beforeEach(async () => {
  ({ phone, projectId, team } = await startMemberPhone());
});

const findButton = (name) => screen.findByRole('button', { name });

const openLinksTab = async (targetPhone = phone) => {
  const { user } = renderScreen(targetPhone, 'Project', { projectId });
  await user.press(await screen.findByRole('tab', { name: 'Links' }));
  return user;
};

it('lists a new link after going back from the editor', async () => {
  const user = await openLinksTab();
  await screen.findByText('No links yet');
  await user.press(await findButton('New link'));
  await user.press(await findButton('Create and share'));
  await findButton('Share link');

  await user.press(await findButton('Back'));

  expect(await screen.findByText('0 views')).toBeOnTheScreen();
});

it('loads the links on retry after a server error', async () => {
  await createLink(team.member, { projectId, label: 'Adjuster' });
  const isLinkList = ({ path }) => path.startsWith('/links');
  phone.interceptRequests(answerMatching(isLinkList, () => buildErrorResponse(500, 'unknown')));
  const user = await openLinksTab();
  const retryButton = await findButton('Try again');
  phone.stopIntercepting();

  await user.press(retryButton);

  expect(await screen.findByText('Adjuster')).toBeOnTheScreen();
});

it('loads the links when the connection returns', async () => {
  await createLink(team.member, { projectId, label: 'Adjuster' });
  phone.controls.setConnectionType('none');
  await openLinksTab();
  await screen.findByText('Connect to see links');

  phone.controls.setConnectionType('wifi');

  expect(await screen.findByText('Adjuster')).toBeOnTheScreen();
});

it('does not offer a viewer a new link', async () => {
  await openLinksTab(await startPhone({ account: team.viewer }));

  await screen.findByText('No links yet');

  expect(screen.queryByRole('button', { name: 'New link' })).toBeNull();
});
