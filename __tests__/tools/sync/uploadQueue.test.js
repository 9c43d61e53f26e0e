import { HOUR_MS } from '../../../constants/durations';
import { deleteCaptures } from '../../../tools/actions/editCaptures';
import { createProject } from '../../../tools/actions/editProjects';
import { retryUploads, sendQueuedUploadsOnCellular } from '../../../tools/actions/manageUploads';
import { countUnsentItems, listUnsentUploads } from '../../../tools/database/uploadQueue';
import {
  answerMatching,
  buildErrorResponse,
  buildJsonResponse,
  isCaptureCreate,
  isFileUpload,
  loseReply,
} from '../../support/interceptors';
import { startMemberPhone } from '../../support/startMemberPhone';

let team, phone, projectId;

beforeEach(async () => {
  ({ team, phone, projectId } = await startMemberPhone());
});

const advanceAndSync = async (delayMs) => {
  phone.controls.advanceClock(delayMs);
  await phone.finishSync();
};

const countFileUploads = () => phone.requests.filter(isFileUpload).length;

const failFileUploads = () =>
  phone.interceptRequests(
    answerMatching(isFileUpload, () => buildErrorResponse(500, 'server_error')),
  );

it('uploads a photo byte for byte', async () => {
  const captureId = await phone.takePhoto({ projectId, content: 'original bytes' });

  await phone.finishSync();

  const content = await team.admin.api.downloadFile(`/captures/${captureId}/file`);
  expect(content.toString()).toBe('original bytes');
});

it('uploads a photo of a project created offline, after a restart', async () => {
  phone.controls.setConnectionType('none');
  const newProjectId = await createProject(phone.session, { name: 'New build' });
  const captureId = await phone.takePhoto({ projectId: newProjectId });
  await phone.restartApp();

  await phone.syncOnWifi();

  const capture = await team.admin.api.get(`/captures/${captureId}`);
  expect(capture).toMatchObject({ projectId: newProjectId, uploadState: 'uploaded' });
});

describe('under Wi-Fi only on cellular', () => {
  beforeEach(() => phone.controls.setConnectionType('cellular'));

  it('sends nothing about a new capture', async () => {
    await phone.takePhoto({ projectId });

    await phone.finishSync();

    expect(phone.requests.filter(({ path }) => path.startsWith('/captures'))).toEqual([]);
  });

  it('sends the queue when the user allows mobile data once', async () => {
    await phone.takePhoto({ projectId });

    await sendQueuedUploadsOnCellular(phone.session);
    await phone.finishSync();

    expect(await phone.runQuery(countUnsentItems)).toBe(0);
  });

  it('holds a photo taken after the user allowed mobile data once', async () => {
    await phone.takePhoto({ projectId });
    await sendQueuedUploadsOnCellular(phone.session);

    const laterId = await phone.takePhoto({ projectId });
    await phone.finishSync();

    expect(await phone.runQuery(listUnsentUploads)).toMatchObject([{ id: laterId }]);
  });

  it('sends the queue when the setting is turned off', async () => {
    await phone.takePhoto({ projectId });

    phone.runtime.stores.settings.setState({ wifiOnly: false });
    await phone.finishSync();

    expect(await phone.runQuery(countUnsentItems)).toBe(0);
  });
});

it('aborts a transfer when Wi-Fi drops to cellular, without counting an attempt', async () => {
  phone.interceptRequests(
    answerMatching(isFileUpload, ({ signal }) => {
      phone.controls.setConnectionType('cellular');
      signal.throwIfAborted();
      return buildErrorResponse(500, 'server_error');
    }),
  );

  await phone.takePhoto({ projectId });
  await phone.finishSync();

  expect(await phone.runQuery(listUnsentUploads)).toMatchObject([{ failureCount: 0 }]);
});

describe('back-off', () => {
  beforeEach(async () => {
    failFileUploads();
    await phone.takePhoto({ projectId });
    await phone.finishSync();
  });

  it('makes no second attempt within 30 s', async () => {
    await advanceAndSync(29_000);

    expect(countFileUploads()).toBe(1);
  });

  it('makes the second attempt after 30 s', async () => {
    await advanceAndSync(30_000);

    expect(countFileUploads()).toBe(2);
  });

  it('retries at once when the clock is set back', async () => {
    phone.controls.setNowMs(phone.session.services.clock.getNowMs() - 24 * HOUR_MS);

    await phone.finishSync();

    expect(countFileUploads()).toBe(2);
  });

  it('stops after 10 attempts', async () => {
    for (let hour = 0; hour < 12; hour += 1) await advanceAndSync(HOUR_MS);

    expect(countFileUploads()).toBe(10);
  });

  it('sends a failed upload on a manual retry', async () => {
    for (let hour = 0; hour < 10; hour += 1) await advanceAndSync(HOUR_MS);
    phone.stopIntercepting();

    await retryUploads(phone.session, { uploads: await phone.runQuery(listUnsentUploads) });
    await phone.finishSync();

    expect(await phone.runQuery(countUnsentItems)).toBe(0);
  });

  it('sends a later photo while an earlier one waits', async () => {
    phone.stopIntercepting();

    const laterId = await phone.takePhoto({ projectId });
    await phone.finishSync();

    expect(await team.admin.api.get(`/captures/${laterId}`)).toMatchObject({
      uploadState: 'uploaded',
    });
  });
});

describe('acknowledgement', () => {
  const content = 'ten bytes.';
  const buildAcknowledgement = ({ path }, fields) =>
    buildJsonResponse({
      id: path.split('/')[2],
      uploadState: 'uploaded',
      receivedBytes: 10,
      ...fields,
    });

  it.each([
    ['an HTML page', () => new Response('<html>Guest Wi-Fi</html>')],
    ['an empty 204', () => new Response(null, { status: 204 })],
    ['unrelated JSON', () => buildJsonResponse({ ok: true })],
    ['another id', (request) => buildAcknowledgement(request, { id: 'other' })],
    ['a smaller size', (request) => buildAcknowledgement(request, { receivedBytes: 9 })],
  ])('keeps a photo queued when the reply is %s', async (description, buildResponse) => {
    phone.interceptRequests(answerMatching(isFileUpload, buildResponse));

    await phone.takePhoto({ projectId, content });
    await phone.finishSync();

    expect(await phone.runQuery(countUnsentItems)).toBe(1);
  });

  it.each([
    ['create', isCaptureCreate],
    ['file', isFileUpload],
  ])('completes after the reply to the %s request was lost', async (description, isMatch) => {
    phone.interceptRequests(answerMatching(isMatch, loseReply));
    await phone.takePhoto({ projectId });
    await phone.finishSync();
    phone.stopIntercepting();

    await advanceAndSync(30_000);

    expect(await phone.runQuery(countUnsentItems)).toBe(0);
  });
});

describe('behind a captive portal', () => {
  beforeEach(async () => {
    phone.interceptRequests(() => new Response('<html>Guest Wi-Fi</html>'));
    await phone.takePhoto({ projectId });
    await phone.finishSync();
  });

  it('counts no attempt', async () => {
    expect(await phone.runQuery(listUnsentUploads)).toMatchObject([{ failureCount: 0 }]);
  });

  it('resumes once a probe reaches the server', async () => {
    phone.stopIntercepting();

    await phone.session.sync.probeServer();
    await phone.finishSync();

    expect(await phone.runQuery(countUnsentItems)).toBe(0);
  });
});

it('keeps a refused file with the reason', async () => {
  phone.interceptRequests(
    answerMatching(isFileUpload, () => buildErrorResponse(422, 'invalid_media')),
  );

  await phone.takePhoto({ projectId });
  await phone.finishSync();

  expect(await phone.runQuery(listUnsentUploads)).toMatchObject([{ refusalCode: 'invalid_media' }]);
});

it('starts no transfer on cellular when the network event is late', async () => {
  phone.session.services.network.getConnectionType = async () => 'cellular';

  await phone.takePhoto({ projectId });
  await phone.finishSync();

  expect(countFileUploads()).toBe(0);
});

it('does not send a file again at each tick while the disk is too full to record it', async () => {
  phone.controls.setConnectionType('none');
  await phone.takePhoto({ projectId });
  phone.session.database.runStatement = () => Promise.reject(new Error('database or disk is full'));
  await phone.syncOnWifi();

  await advanceAndSync(60_000);

  expect(countFileUploads()).toBe(1);
});

it('does not repeat a create after a token refresh during which Wi-Fi dropped', async () => {
  phone.interceptRequests((request, forwardRequest) => {
    if (request.path === '/auth/refresh') phone.controls.setConnectionType('cellular');
    return isCaptureCreate(request)
      ? buildErrorResponse(401, 'not_authenticated')
      : forwardRequest();
  });

  await phone.takePhoto({ projectId });
  await phone.finishSync();

  expect(phone.requests.filter(isCaptureCreate)).toHaveLength(1);
});

it('holds a deleted capture when the user allows mobile data for the queue', async () => {
  phone.controls.setConnectionType('cellular');
  await deleteCaptures(phone.session, { captureIds: [await phone.takePhoto({ projectId })] });

  await sendQueuedUploadsOnCellular(phone.session);
  await phone.finishSync();

  expect(phone.requests.filter(isCaptureCreate)).toEqual([]);
});
