import { screen, waitFor } from '@testing-library/react-native';

import { deleteProject } from '../../../tools/actions/editProjects';
import { findButton, SITE_A, startCameraPhone, waitForCaptures } from '../../support/openCamera';
import { renderScreen, startScreenPhone } from '../../support/renderScreen';

let phone;
let team;
let projectId;

beforeEach(async () => {
  const context = await startCameraPhone();
  ({ phone, team } = context);
  projectId = context.projectB.id;
});

it('saves to its own project when another is nearer', async () => {
  phone.controls.setPosition(SITE_A);
  const { user } = renderScreen(phone, 'ProjectCamera', { projectId });
  await screen.findByText(/This job is .* away/);

  await user.press(await findButton('Take photo'));

  expect(await waitForCaptures(phone, 1)).toMatchObject([{ projectId }]);
});

it('opens Uploads from its queue badge', async () => {
  await phone.takePhoto({ projectId });
  const { user } = renderScreen(phone, 'ProjectCamera', { projectId });

  await user.press(await findButton('1 waiting to upload'));

  expect(await screen.findByText('1 waiting for signal')).toBeOnTheScreen();
});

it('shows a neutral queue badge until the count has loaded', () => {
  renderScreen(phone, 'ProjectCamera', { projectId });

  expect(screen.getByRole('button', { name: 'Uploads' })).toBeOnTheScreen();
});

it('saves a running video before it closes', async () => {
  const { user, navigation } = renderScreen(phone, 'ProjectCamera', { projectId });
  await user.press(await screen.findByRole('radio', { name: 'Video' }));
  await user.press(await findButton('Start recording'));
  await findButton('Stop recording');

  await user.press(await findButton('Close'));

  await waitFor(() => expect(navigation.getCurrentRoute().name).not.toBe('ProjectCamera'));
  expect(await waitForCaptures(phone, 1)).toMatchObject([{ kind: 'video' }]);
});

it('pairs an after photo with the earlier one and its area', async () => {
  const beforeCaptureId = await phone.takePhoto({ projectId, area: 'North slope' });
  const { user } = renderScreen(phone, 'ProjectCamera', { projectId, beforeCaptureId });
  await screen.findByTestId('before-photo');

  await user.press(await findButton('Take photo'));

  const [afterCapture] = await waitForCaptures(phone, 2);
  expect(afterCapture).toMatchObject({ beforeCaptureId, stage: 'after', area: 'North slope' });
});

it('says so when its project was deleted', async () => {
  await deleteProject(phone.session, { projectId });

  renderScreen(phone, 'ProjectCamera', { projectId });

  expect(await screen.findByText('This project is no longer here')).toBeOnTheScreen();
});

it('gives a viewer no shutter', async () => {
  renderScreen(await startScreenPhone({ account: team.viewer }), 'ProjectCamera', { projectId });

  await screen.findByText('Viewers can’t take photos');
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});
