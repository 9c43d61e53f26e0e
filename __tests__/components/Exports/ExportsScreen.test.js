import { screen, waitFor } from '@testing-library/react-native';

import { createExport } from '../../../dev/apiClient/fileJobs';
import { signOut } from '../../../tools/actions/signOut';
import { createReportFixture } from '../../support/createReportFixture';
import { failDatabaseReads } from '../../support/failDatabaseReads';
import { answerMatching } from '../../support/interceptors';
import { renderScreen, startScreenPhone } from '../../support/renderScreen';

const findButton = (name) => screen.findByRole('button', { name });

const isZipDownload = ({ path }) => /^\/exports\/.*\/file$/.test(path);

/** Opens the screen as a viewer, with one earlier export if exportFields is given. */
const openExports = async ({ exportFields, isForProject = true } = {}) => {
  const { team, projectId, store } = await createReportFixture([{}, { isInternal: true }]);
  if (exportFields) {
    const { id } = await createExport(team.viewer, { projectId });
    store.updateEntity('export', id, exportFields);
  }
  const phone = await startScreenPhone({ account: team.viewer });
  const { user } = renderScreen(phone, 'Exports', isForProject ? { projectId } : undefined);

  const createZip = async () => {
    await user.press(await findButton('Create ZIP'));
    await findButton('Download');
    return store.listEntities('export')[0];
  };
  return { phone, user, projectId, createZip };
};

/** Starts a download whose response arrives once finishDownload is called. */
const startDownload = async () => {
  const { phone, user } = await openExports({ exportFields: {} });
  let finishDownload;
  const completion = new Promise((resolve) => {
    finishDownload = resolve;
  });
  phone.interceptRequests(
    answerMatching(isZipDownload, (request, forwardRequest) =>
      completion.then(() => forwardRequest()),
    ),
  );
  await user.press(await findButton('Download'));
  await findButton('Cancel');
  return { phone, user, finishDownload };
};

it('exports the project that it was opened for', async () => {
  const { projectId, createZip } = await openExports();

  expect(await createZip()).toMatchObject({ scope: 'project', projectId, withInternal: false });
});

it('exports all projects when opened without one', async () => {
  const { createZip } = await openExports({ isForProject: false });

  expect((await createZip()).scope).toBe('all');
});

it('counts the team-only photos that will be left out', async () => {
  await openExports();

  expect(await screen.findByText('1 will be left out')).toBeOnTheScreen();
});

it('loads the options again after a failed database read', async () => {
  const { team } = await createReportFixture([{ isInternal: true }]);
  const phone = await startScreenPhone({ account: team.viewer });
  const restoreReads = failDatabaseReads(phone, 'NOT is_uploaded OR id IN');
  const { user } = renderScreen(phone, 'Exports');
  const retryButton = await findButton('Try again');
  restoreReads();

  await user.press(retryButton);

  expect(await screen.findByText('1 will be left out')).toBeOnTheScreen();
});

it('includes team-only photos on request', async () => {
  const { user, createZip } = await openExports();

  await user.press(await screen.findByRole('switch', { name: 'Include team-only photos' }));

  expect((await createZip()).withInternal).toBe(true);
});

it('shows what a finished export left out', async () => {
  const excludedCaptures = [{ id: 'pending-id', takenAt: '2026-03-04T09:40:00-06:00' }];
  await openExports({ exportFields: { excludedCaptures } });

  expect(await screen.findByText('1 photo left out: not uploaded yet')).toBeOnTheScreen();
});

it('shows the progress of a running export', async () => {
  await openExports({ exportFields: { state: 'running', progress: 0.62 } });

  expect(await screen.findByText('62%')).toBeOnTheScreen();
});

it('retries a failed export', async () => {
  const { user } = await openExports({
    exportFields: { state: 'failed', failureReason: 'interrupted' },
  });

  await user.press(await findButton('Try again'));

  expect(await findButton('Download')).toBeOnTheScreen();
});

it('downloads and shares the ZIP', async () => {
  const { user, phone } = await openExports({ exportFields: {} });

  await user.press(await findButton('Download'));

  await waitFor(() =>
    expect(phone.controls.getSharedItems()).toMatchObject([{ mimeType: 'application/zip' }]),
  );
});

it('cancels a download', async () => {
  const { user } = await startDownload();

  await user.press(await findButton('Cancel'));

  expect(await findButton('Download')).toBeOnTheScreen();
});

it('cancels a running download at sign-out', async () => {
  const { phone } = await startDownload();
  const getDownloadSignal = () => phone.requests.find(isZipDownload)?.signal;
  await waitFor(() => expect(getDownloadSignal()?.aborted).toBe(false));

  await signOut(phone.runtime);

  expect(getDownloadSignal().aborted).toBe(true);
});

it('shows a running download after the screen is reopened', async () => {
  const { user } = await startDownload();
  await user.press(await findButton('Back'));

  await user.press(await findButton('Exports'));

  expect(await findButton('Cancel')).toBeOnTheScreen();
});

it('does not open the share sheet over another screen', async () => {
  const { user, phone, finishDownload } = await startDownload();
  await user.press(await findButton('Back'));

  finishDownload();

  await screen.findByText('“Export.zip” is downloaded');
  expect(phone.controls.getSharedItems()).toEqual([]);
});

it('shares from a toast a download that finished after the screen closed', async () => {
  const { user, phone, finishDownload } = await startDownload();
  await user.press(await findButton('Back'));
  finishDownload();

  await user.press(await findButton('Share'));

  expect(phone.controls.getSharedItems()).toMatchObject([{ mimeType: 'application/zip' }]);
});

it('offers no link to a ZIP with withdrawn content', async () => {
  await openExports({ exportFields: { hasWithdrawnContent: true, url: null } });

  await screen.findByText(/so its link no longer works/);

  expect(screen.queryByRole('button', { name: 'Copy link' })).toBeNull();
});

it('counts the files that the server has lost', async () => {
  await openExports({ exportFields: { missingFileCount: 2 } });

  expect(await screen.findByText(/^2 files are missing from the server/)).toBeOnTheScreen();
});

it('counts by kind the unsent files that a finished export left out', async () => {
  const kinds = ['voiceCaption', 'attachment', 'voiceCaption'];
  const excludedFiles = kinds.map((kind, index) => ({ id: `file-${index}`, kind, name: '' }));
  await openExports({ exportFields: { excludedFiles } });

  expect(await screen.findByText(/: 1 project file, 2 voice captions$/)).toBeOnTheScreen();
});

it('copies the link', async () => {
  const url = 'https://photos.example.com/e/token';
  const { user, phone } = await openExports({ exportFields: { url } });

  await user.press(await findButton('Copy link'));

  expect(phone.controls.getClipboardText()).toBe(url);
});

it('deletes an export after a confirmation', async () => {
  const { user } = await openExports({ exportFields: {} });
  await user.press(await findButton('Delete export'));
  await screen.findByText('Delete this export?');

  await user.press(await findButton('Delete export'));

  expect(await screen.findByText('No exports yet')).toBeOnTheScreen();
});

it('cannot export offline', async () => {
  const { phone } = await openExports();

  phone.controls.setConnectionType('none');

  await screen.findByText('Connect to use this');
  expect(await findButton('Create ZIP')).toBeDisabled();
});
