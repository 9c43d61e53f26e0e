import { screen, waitFor } from '@testing-library/react-native';

import { createReport } from '../../../dev/apiClient/fileJobs';
import { createReportFixture } from '../../support/createReportFixture';
import { renderScreen, startScreenPhone } from '../../support/renderScreen';

const GENERATING = { state: 'generating', progress: 0.45 };
const FAILED = { state: 'failed', failureReason: 'interrupted' };

const findButton = (name) => screen.findByRole('button', { name });

const openReport = async (fields = {}, role = 'member') => {
  const { team, captures, store } = await createReportFixture();
  const { id: reportId } = await createReport(team.member, { captures });
  const updateReport = (changes) => store.updateEntity('report', reportId, changes);
  updateReport(fields);
  const phone = await startScreenPhone({ account: team[role] });
  return { phone, store, updateReport, ...renderScreen(phone, 'Report', { reportId }) };
};

it('shows the progress of a report being made', async () => {
  await openReport(GENERATING);

  expect(await screen.findByText('45%')).toBeOnTheScreen();
});

it('offers the PDF once it is ready', async () => {
  const { updateReport } = await openReport(GENERATING);
  await screen.findByText('45%');

  updateReport({ state: 'ready' });

  expect(await findButton('Share PDF')).toBeOnTheScreen();
});

it.each([
  ['Share PDF', { type: 'file', mimeType: 'application/pdf' }],
  ['Open PDF', { type: 'url' }],
])('hands the report to the phone on "%s"', async (label, expectedItem) => {
  const { user, phone } = await openReport();

  await user.press(await findButton(label));

  await waitFor(() => expect(phone.controls.getSharedItems()).toMatchObject([expectedItem]));
});

it('lists the excluded captures in site time', async () => {
  const excludedCaptures = [{ id: 'pending-id', takenAt: '2026-03-04T09:40:00-06:00' }];
  const { user } = await openReport({ excludedCaptures });

  await user.press(await findButton('See'));

  expect(await screen.findByText(/Mar 4.*9:40/)).toBeOnTheScreen();
});

it('warns before an outdated report is shared', async () => {
  await openReport({ hasWithdrawnContent: true });

  expect(await screen.findByText(/^This PDF shows a photo that has since/)).toBeOnTheScreen();
  expect(await findButton('Share anyway')).toBeOnTheScreen();
});

it('opens the builder from an outdated report', async () => {
  const { user } = await openReport({ hasWithdrawnContent: true });

  await user.press(await findButton('New report'));

  expect(await findButton('Caption of photo 1')).toBeOnTheScreen();
});

it('gives the cause of a failure', async () => {
  await openReport(FAILED);

  expect(await screen.findByText(/server was interrupted/)).toBeOnTheScreen();
});

it('retries a failed report', async () => {
  const { user } = await openReport(FAILED);

  await user.press(await findButton('Try again'));

  expect(await findButton('Share PDF')).toBeOnTheScreen();
});

it('deletes the report after a confirmation', async () => {
  const { user, store } = await openReport();
  await user.press(await findButton('Delete report'));
  await screen.findByText(/can’t be restored/);

  await user.press(await findButton('Delete report'));

  await waitFor(() => expect(store.listEntities('report')).toEqual([]));
});

it('says when the report was deleted', async () => {
  await openReport({ deletedAt: new Date().toISOString() });

  expect(await screen.findByText('This report was deleted.')).toBeOnTheScreen();
});

it.each(['Delete report', 'Try again'])('hides "%s" from a viewer', async (name) => {
  await openReport(FAILED, 'viewer');
  await screen.findByText(/server was interrupted/);

  expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
});
