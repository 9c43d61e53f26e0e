import { screen } from '@testing-library/react-native';

import { createProject } from '../../../tools/actions/editProjects';
import { answerMatching, buildErrorResponse, isFileUpload } from '../../support/interceptors';
import { findButton, startCameraPhone, waitForCaptures } from '../../support/openCamera';
import { renderScreen } from '../../support/renderScreen';

let phone;
let projectB;

beforeEach(async () => {
  const context = await startCameraPhone();
  ({ phone, projectB } = context);
  await phone.takePhoto({ projectId: context.projectA.id, content: 'x'.repeat(46_000) });
});

const openUploads = () => renderScreen(phone, 'Tabs', { screen: 'Uploads' });

const answerUploadsOnWifi = (buildResponse) => {
  phone.interceptRequests(answerMatching(isFileUpload, buildResponse));
  phone.controls.setConnectionType('wifi');
};

it('says that a photo waits for signal', async () => {
  openUploads();

  expect(await screen.findByText('46 KB · Waiting for signal')).toBeOnTheScreen();
});

it('says how much mobile data the queue would use', async () => {
  phone.controls.setConnectionType('cellular');

  openUploads();

  expect(await findButton('Send now on mobile data')).toHaveTextContent(/Uses 46\sKB/);
});

it('sends on mobile data when asked', async () => {
  phone.controls.setConnectionType('cellular');
  const { user } = openUploads();

  await user.press(await findButton('Send now on mobile data'));

  expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
});

it('counts what was uploaded today', async () => {
  phone.controls.setConnectionType('wifi');

  openUploads();

  expect(await screen.findByText('1 photo')).toBeOnTheScreen();
});

it('shows the progress of a running upload', async () => {
  jest.spyOn(phone.runtime.services.files, 'uploadRange').mockImplementation(({ onProgress }) => {
    onProgress(23_000);
    return new Promise(() => {});
  });
  phone.controls.setConnectionType('wifi');

  openUploads();

  expect(await screen.findByText('23 KB of 46 KB')).toBeOnTheScreen();
});

describe('after a server error', () => {
  beforeEach(async () => {
    answerUploadsOnWifi(() => buildErrorResponse(500, 'server_error'));
    await phone.finishSync();
  });

  it('counts down to the next attempt', async () => {
    openUploads();
    await screen.findByText('Tries again in 0:30');

    phone.controls.advanceClock(10_000);

    expect(await screen.findByText('Tries again in 0:20')).toBeOnTheScreen();
  });

  it('retries one upload at once', async () => {
    const { user } = openUploads();
    phone.stopIntercepting();

    await user.press(await findButton('Retry now'));

    expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
  });

  it('shows an upload as stopped after 10 attempts', async () => {
    for (let attemptCount = 1; attemptCount < 10; attemptCount += 1) {
      phone.controls.advanceClock(3_600_000);
      await phone.finishSync();
    }

    openUploads();

    expect(await screen.findByText('Stopped after 10 tries')).toBeOnTheScreen();
  });
});

describe('a refused file', () => {
  let user;

  beforeEach(async () => {
    answerUploadsOnWifi(() => buildErrorResponse(422, 'invalid_media'));
    ({ user } = openUploads());
    await user.press(await findButton(/This file is damaged/));
  });

  it('can be shared out', async () => {
    await user.press(await findButton('Share or save a copy'));

    const [{ originalPath }] = await waitForCaptures(phone, 1);
    expect(phone.controls.getSharedItems()).toMatchObject([
      { uri: phone.runtime.services.files.getUri(originalPath) },
    ]);
  });

  it('can be moved', async () => {
    await user.press(await findButton('Move to another project'));
    await user.press(await screen.findByRole('radio', { name: '48 Birch Ln' }));

    await screen.findByText('Moved to 48 Birch Ln');
    expect(await waitForCaptures(phone, 1)).toMatchObject([{ projectId: projectB.id }]);
  });

  it('is discarded after a confirmation', async () => {
    await user.press(await findButton('Discard'));
    await user.press(await findButton('Discard the only copy'));

    expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
  });
});

describe('a refused project', () => {
  let user;

  beforeEach(async () => {
    const isProjectCreate = ({ method, path }) => method === 'POST' && path === '/projects';
    phone.interceptRequests(
      answerMatching(isProjectCreate, () => buildErrorResponse(403, 'permission_denied')),
    );
    await createProject(phone.session, { name: '9 Elm Ct', address: '9 Elm Ct' });
    phone.controls.setConnectionType('wifi');
    await phone.finishSync();
    ({ user } = openUploads());
  });

  it('is listed with the reason', async () => {
    expect(await findButton('9 Elm Ct')).toHaveTextContent(/Your role no longer allows uploads/);
  });

  it('is counted in the summary', async () => {
    expect(await screen.findByText('1 couldn’t be uploaded')).toBeOnTheScreen();
  });

  it('is counted on the tab badge', async () => {
    expect(await screen.findByRole('tab', { name: 'Uploads, 1 waiting' })).toBeOnTheScreen();
  });

  it('is sent again by "Retry all"', async () => {
    phone.stopIntercepting();

    await user.press(await findButton('Retry all'));

    expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
  });
});
