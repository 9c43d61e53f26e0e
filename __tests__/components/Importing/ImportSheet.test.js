import { screen, waitFor } from '@testing-library/react-native';

import { writePickedMedia } from '../../support/pickedFiles';
import { renderScreen } from '../../support/renderScreen';
import { startMemberPhone } from '../../support/startMemberPhone';
import { startPhone } from '../../support/startPhone';

let phone, projectId, team;

beforeEach(async () => {
  ({ phone, projectId, team } = await startMemberPhone());
});

const startImport = async () => {
  const { user } = renderScreen(phone, 'Project', { projectId });
  await user.press(await screen.findByRole('button', { name: 'Import from this phone' }));
};

it('says how many files were added', async () => {
  phone.controls.setPickedFiles([await writePickedMedia(phone)]);

  await startImport();

  expect(await screen.findByText('1 added to the project')).toBeOnTheScreen();
});

it('names a skipped file and the limit that it exceeds', async () => {
  const video = { kind: 'video', mimeType: 'video/mp4', name: 'Tour.mp4', durationS: 600 };
  phone.controls.setPickedFiles([await writePickedMedia(phone, video)]);

  await startImport();

  expect(await screen.findByText('Longer than 5 minutes')).toBeOnTheScreen();
  expect(screen.getByText('Tour.mp4')).toBeOnTheScreen();
});

it('closes when the picker is cancelled', async () => {
  phone.controls.setPickedFiles([]);

  await startImport();

  await waitFor(() => expect(screen.queryByText('Import photos and videos')).toBeNull());
});

it('offers a retry when the picker fails', async () => {
  jest.spyOn(phone.session.services.pickers, 'pickMedia').mockRejectedValue(new Error('ENOSPC'));

  await startImport();

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('offers a viewer no import', async () => {
  renderScreen(await startPhone({ account: team.viewer }), 'Project', { projectId });

  await screen.findByText('No photos yet');

  expect(screen.queryByText('Import from this phone')).toBeNull();
});
