import { screen, waitFor } from '@testing-library/react-native';

import { createProject } from '../../../dev/apiClient/projects';
import { getProject } from '../../../tools/database/projects';
import { findButton } from '../../support/openCamera';
import { startCapturePhone } from '../../support/startCapturePhone';

const OLDER_PHOTO = { takenAt: '2026-01-04T09:12:00-06:00', caption: 'Older photo' };

const queryButton = (name) => screen.queryByRole('button', { name });

it('shows the time in the offset of the job site, and the author', async () => {
  const { openScreen } = await startCapturePhone({ takenAt: '2026-01-04T09:12:00+09:00' });

  openScreen();

  expect(await screen.findByText(/^Jan 4.*9:12\sAM$/)).toBeVisible();
  expect(screen.getByText('Taken by Marc Dubois')).toBeVisible();
});

it.each([
  [{ lat: 41.88, lng: -87.63 }, 'At 12 Oak St'],
  [{ lat: 41.95, lng: -87.63 }, /mi from 12 Oak St$/],
  [{}, 'No location recorded'],
  [{ lat: 41.88, lng: -87.63, isLocationMocked: true }, 'The phone reported a simulated location.'],
])('describes the location %j', async (fields, expectedText) => {
  const { openScreen } = await startCapturePhone(fields);

  openScreen();

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('does not show the photo before the title of its project has loaded', async () => {
  const { phone, openScreen } = await startCapturePhone();
  const { database } = phone.session;
  const { selectRows } = database;
  const stallRead = jest.fn(() => new Promise(() => {}));
  database.selectRows = (sql, params) =>
    sql.includes('FROM projects') ? stallRead() : selectRows(sql, params);

  openScreen();

  await waitFor(() => expect(stallRead).toHaveBeenCalled());
  expect(screen.queryByTestId('capture-viewer')).toBeNull();
});

it('loads the whole sequence when a failed read is retried', async () => {
  const { phone, addPhoto, openScreen } = await startCapturePhone();
  await addPhoto(OLDER_PHOTO);
  const readSpies = ['selectRow', 'selectRows'].map((name) =>
    jest.spyOn(phone.session.database, name).mockRejectedValue(new Error('disk I/O error')),
  );
  const { user } = openScreen();
  const retryButton = await findButton('Try again');
  readSpies.forEach((spy) => spy.mockRestore());

  await user.press(retryButton);

  expect(await screen.findByText('1 of 2')).toBeVisible();
});

it('says why an unsent photo waits', async () => {
  const { phone, project, openScreen } = await startCapturePhone();
  phone.controls.setConnectionType('cellular');
  const captureId = await phone.takePhoto({ projectId: project.id });

  openScreen('Capture', { captureId });

  expect(await screen.findByText(/Waiting for Wi-Fi/)).toBeVisible();
});

it('gives a viewer no control that edits', async () => {
  const { openScreen } = await startCapturePhone({ role: 'viewer', caption: 'Hail damage' });

  openScreen();

  await screen.findByText('Hail damage');
  expect(queryButton(/Mark up|Delete|caption|tag|after photo/)).toBeNull();
  expect(screen.queryByRole('switch')).toBeNull();
});

it('does not offer a member to delete a teammate’s photo', async () => {
  const { team, addPhoto, openScreen } = await startCapturePhone();
  const { id } = await addPhoto({}, team.admin);

  openScreen('Capture', { captureId: id });

  await findButton('Mark up');
  expect(queryButton('Delete')).toBeNull();
});

it('shows the next photo after a deletion', async () => {
  const { addPhoto, openScreen } = await startCapturePhone();
  await addPhoto(OLDER_PHOTO);
  const { user } = openScreen();
  await screen.findByText('1 of 2');

  await user.press(await findButton('Delete'));

  expect(await screen.findByText('Older photo')).toBeVisible();
});

it('restores a deleted photo on undo', async () => {
  const { openScreen, getLocalCapture } = await startCapturePhone();
  const { user } = openScreen();
  await user.press(await findButton('Delete'));

  await user.press(await findButton('Undo'));

  await waitFor(async () => expect(await getLocalCapture()).not.toBeNull());
});

it('says so when a teammate deletes the open photo', async () => {
  const { team, phone, capture, openScreen } = await startCapturePhone();
  openScreen();
  await findButton('Mark up');

  await team.admin.api.delete(`/captures/${capture.id}`);
  await phone.finishSync();

  expect(await screen.findByText('This photo is no longer here')).toBeVisible();
});

it('keeps a photo in view after an edit takes it out of the filter', async () => {
  const { addPhoto, openScreen } = await startCapturePhone({ area: 'Attic', caption: 'Rafters' });
  await addPhoto({ ...OLDER_PHOTO, area: 'Attic' });
  const { user } = openScreen('Capture', { area: 'Attic' });
  await user.press(await findButton('Attic'));

  await user.press(await findButton('Kitchen'));

  await waitFor(() => expect(queryButton('Attic')).toBeNull());
  expect(screen.getByText('Rafters')).toBeVisible();
});

it('steps through captureIds in their own order', async () => {
  const { capture, addPhoto, openScreen } = await startCapturePhone();
  const older = await addPhoto(OLDER_PHOTO);
  const { user } = openScreen('Capture', { captureIds: [older.id, capture.id] });
  await user.press(await findButton('Enlarge the photo'));

  await user.press(await findButton('Previous photo'));

  expect(await screen.findByText('Older photo')).toBeVisible();
});

it('makes the photo the project’s cover offline', async () => {
  const { phone, project, addPhoto, openScreen } = await startCapturePhone();
  const older = await addPhoto(OLDER_PHOTO);
  phone.controls.setConnectionType('none');
  const { user } = openScreen('Capture', { captureId: older.id });
  await user.press(await findButton('More options'));

  await user.press(await findButton('Use as project cover'));

  await screen.findByText('Project cover changed');
  expect((await phone.runQuery(getProject, { projectId: project.id })).cover.id).toBe(older.id);
});

it('moves the photo to another project', async () => {
  const { team, phone, openScreen, getLocalCapture } = await startCapturePhone();
  const other = await createProject(team.admin, { address: '48 Rue Hébert' });
  await phone.finishSync();
  const { user } = openScreen();
  await user.press(await findButton('More options'));
  await user.press(await findButton('Move to another project'));

  await user.press(await screen.findByText('48 Rue Hébert'));

  await waitFor(async () => expect((await getLocalCapture()).projectId).toBe(other.id));
});

it('downloads the original to share it', async () => {
  const { phone, openScreen } = await startCapturePhone();
  const { user } = openScreen();
  await user.press(await findButton('Share'));

  await user.press(await findButton(/^Original file/));

  await waitFor(() =>
    expect(phone.controls.getSharedItems()).toMatchObject([{ mimeType: 'image/jpeg' }]),
  );
});

it('cannot share offline a file that the phone lacks', async () => {
  const { phone, openScreen } = await startCapturePhone();
  phone.controls.setConnectionType('none');
  const { user } = openScreen();

  await user.press(await findButton('Share'));

  expect(await screen.findByRole('button', { name: /Connect to use this/ })).toBeDisabled();
});

it('copies the whole SHA-256 from the evidence', async () => {
  const { phone, capture, openScreen } = await startCapturePhone();
  const { user } = openScreen();
  await user.press(await findButton(/^Uploaded and verified/));

  await user.press(await findButton('Copy'));

  await waitFor(() => expect(phone.controls.getClipboardText()).toBe(capture.sha256));
});

it('includes the current year in the dates of the evidence', async () => {
  const year = new Date().getFullYear();
  const { openScreen } = await startCapturePhone({ takenAt: `${year}-01-01T00:12:00+09:00` });
  const { user } = openScreen();

  await user.press(await findButton(/^Uploaded and verified/));

  expect(await screen.findByText(`Jan 1, ${year} 12:12 AM`)).toBeOnTheScreen();
});

it('streams a video once it is started', async () => {
  const { capture, setServerFields, openScreen } = await startCapturePhone();
  await setServerFields({ kind: 'video', durationS: 42 });
  const { user } = openScreen();

  await user.press(await findButton('Play the video'));

  const { player } = screen.getByTestId('video-view').props;
  expect(player.source.uri).toContain(`/captures/${capture.id}/file?variant=playback`);
});

it('stops a video when a recording starts', async () => {
  const { setServerFields, openScreen } = await startCapturePhone();
  await setServerFields({ kind: 'video', durationS: 42 });
  const { user } = openScreen();
  await user.press(await findButton('Play the video'));

  await user.press(await findButton('Record a voice caption'));

  expect(await screen.findByRole('button', { name: 'Play the video' })).toBeDisabled();
});

it('opens the camera for the after photo', async () => {
  const { capture, openScreen } = await startCapturePhone();
  const { user, navigation } = openScreen();

  await user.press(await findButton(/^Take the after photo/));

  expect(navigation.getCurrentRoute().params.beforeCaptureId).toBe(capture.id);
});

it('offers the camera when there is no photo to pair with', async () => {
  const { capture, openScreen } = await startCapturePhone();
  const { user, navigation } = openScreen();
  await user.press(await findButton('Pair with another photo'));
  await screen.findByText('No photos to choose from yet');

  await user.press(screen.getByLabelText('Take the after photo'));

  expect(navigation.getCurrentRoute().params.beforeCaptureId).toBe(capture.id);
});

it('makes the later of two paired photos the after photo', async () => {
  const { addPhoto, openScreen, getLocalCapture } = await startCapturePhone();
  const older = await addPhoto(OLDER_PHOTO);
  const { user } = openScreen('Capture', { captureId: older.id });
  await user.press(await findButton('Pair with another photo'));

  await user.press(await findButton(/^Photo, Today/));

  await findButton(/^Before and after/);
  expect(await getLocalCapture()).toMatchObject({ beforeCaptureId: older.id, stage: 'after' });
});
