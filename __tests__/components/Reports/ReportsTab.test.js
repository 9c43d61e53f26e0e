import { screen, waitFor } from '@testing-library/react-native';

import { createReport } from '../../../dev/apiClient/fileJobs';
import { createReportFixture } from '../../support/createReportFixture';
import { answerMatching, buildErrorResponse } from '../../support/interceptors';
import { renderScreen, startScreenPhone } from '../../support/renderScreen';

const findButton = (name) => screen.findByRole('button', { name });

const openTab = async ({ role = 'member', preparePhone } = {}) => {
  const { team, projectId, captures } = await createReportFixture();
  await createReport(team.member, { captures, title: 'Hail' });
  const phone = await startScreenPhone({ account: team[role] });
  preparePhone?.(phone);
  return { phone, ...renderScreen(phone, 'Project', { projectId, screen: 'Reports' }) };
};

it('opens a report', async () => {
  const { user } = await openTab();

  await user.press(await screen.findByText('Hail'));

  expect(await findButton('Open PDF')).toBeOnTheScreen();
});

it('shares a report from its menu', async () => {
  const { user, phone } = await openTab();
  await user.press(await findButton('Options for Hail'));

  await user.press(await findButton('Share PDF'));

  await waitFor(() => expect(phone.controls.getSharedItems()).toMatchObject([{ type: 'file' }]));
});

it('removes a deleted report from the list', async () => {
  const { user } = await openTab();
  await user.press(await findButton('Options for Hail'));
  await user.press(await findButton('Delete report'));
  await screen.findByText(/^“Hail” will be deleted/);

  await user.press(await findButton('Delete report'));

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});

it('loads the list on a retry', async () => {
  const failReports = answerMatching(
    ({ path }) => path.startsWith('/reports'),
    () => buildErrorResponse(503, 'service_unavailable'),
  );
  const { user, phone } = await openTab({
    preparePhone: ({ interceptRequests }) => interceptRequests(failReports),
  });
  const retryButton = await findButton('Try again');
  phone.stopIntercepting();

  await user.press(retryButton);

  expect(await screen.findByText('Hail')).toBeOnTheScreen();
});

it('asks for a connection offline', async () => {
  await openTab({ preparePhone: ({ controls }) => controls.setConnectionType('none') });

  expect(await screen.findByText('Connect to see reports')).toBeOnTheScreen();
});

it('offers a viewer no new report', async () => {
  await openTab({ role: 'viewer' });
  await screen.findByText('Hail');

  expect(screen.queryByRole('button', { name: 'New report' })).not.toBeOnTheScreen();
});
