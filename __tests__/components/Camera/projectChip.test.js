import { screen, waitFor } from '@testing-library/react-native';

import { createProject } from '../../../tools/actions/editProjects';
import {
  findButton,
  openCamera,
  SITE_A,
  SITE_B,
  startCameraPhone,
  waitForCaptures,
} from '../../support/openCamera';

let phone;
let projectB;
let user;

beforeEach(async () => {
  ({ phone, projectB } = await startCameraPhone());
  phone.controls.setPosition(SITE_A);
  ({ user } = await openCamera(phone));
  await findButton(/^Project: 12 Oak St\. Nearest job/);
});

const chooseProjectB = async () => {
  await user.press(await findButton(/^Project: /));
  await user.press(await screen.findByRole('radio', { name: '48 Birch Ln' }));
};

it('saves the next shot to the chosen project', async () => {
  await chooseProjectB();

  await user.press(await findButton('Take photo'));

  expect(await waitForCaptures(phone, 1)).toMatchObject([{ projectId: projectB.id }]);
});

it('warns when the chosen project is far away', async () => {
  await chooseProjectB();

  expect(await screen.findByText(/This job is 6 mi away/)).toBeOnTheScreen();
});

it('searches the picker without accents', async () => {
  await user.press(await findButton(/^Project: /));

  await user.type(await screen.findByPlaceholderText('Search by name or address'), 'hebert');

  await waitFor(() => expect(screen.queryByRole('radio', { name: '12 Oak St' })).toBeNull());
  expect(screen.getByRole('radio', { name: '48 Birch Ln' })).toBeOnTheScreen();
});

it('says so when several projects are nearby', async () => {
  await createProject(phone.session, {
    name: 'Next door',
    address: '14 Oak St',
    ...SITE_A,
    lat: 41.8805,
  });

  expect(await findButton(/12 Oak St\. 2 jobs nearby/)).toBeOnTheScreen();
});

it('announces a change of project during a sequence of shots', async () => {
  await user.press(await findButton('Take photo'));
  await findButton('Last shot');

  phone.controls.setPosition(SITE_B);

  expect(await screen.findByText(/The project changed since your last shot/)).toBeOnTheScreen();
});

it('clears the area for another project', async () => {
  await user.press(await findButton('Area'));
  await user.press(await findButton('Roof'));
  await findButton('Area: Roof');

  await chooseProjectB();

  expect(await findButton('Area')).toBeOnTheScreen();
});

it('keeps team-only on for another project', async () => {
  await user.press(screen.getByRole('switch', { name: 'Team only' }));

  await chooseProjectB();

  expect(await screen.findByRole('switch', { name: 'Team only' })).toBeChecked();
});

it('offers the existing project when a new one has its address', async () => {
  await user.press(await findButton(/^Project: /));
  await user.press(await findButton('New project'));
  await user.paste(await screen.findByLabelText('Address'), '48 birch ln');

  await user.press(await findButton('Use it'));

  expect(await findButton(/^Project: 48 Birch Ln\. Your choice/)).toBeOnTheScreen();
});

it('starts a new project from the searched address', async () => {
  await user.press(await findButton(/^Project: /));
  await user.paste(await screen.findByPlaceholderText('Search by name or address'), '9 Elm Ct');

  await user.press(await findButton('New project'));

  expect(await screen.findByLabelText('Address')).toHaveDisplayValue('9 Elm Ct');
});
