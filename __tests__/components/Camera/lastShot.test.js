import { screen } from '@testing-library/react-native';

import {
  findButton,
  openCamera,
  SITE_A,
  SITE_B,
  startCameraPhone,
  waitForCaptures,
} from '../../support/openCamera';

let phone, projectA, projectB, user, navigation;

beforeEach(async () => {
  ({ phone, projectA, projectB } = await startCameraPhone());
  phone.controls.setPosition(SITE_A);
  ({ user, navigation } = await openCamera(phone));
  await findButton(/^Project: 12 Oak St\. Nearest job/);
  await user.press(await findButton('Take photo'));
  await findButton('Record a voice caption');
});

it('leads to its project', async () => {
  await user.press(await findButton('Last shot'));

  await user.press(await findButton('Open the project'));

  expect(navigation.getRootState().routes.at(-1)).toMatchObject({
    name: 'Project',
    params: { projectId: projectA.id },
  });
});

it('can be moved after the camera has changed project', async () => {
  phone.controls.setPosition(SITE_B);
  await findButton(/^Project: 48 Birch Ln/);
  await user.press(await findButton('Last shot'));
  await user.press(await findButton('Move'));

  await user.press(await screen.findByRole('radio', { name: '48 Birch Ln' }));

  await screen.findByText(/moved to 48 Birch Ln/i);
  expect(await waitForCaptures(phone, 1)).toMatchObject([{ projectId: projectB.id }]);
});
