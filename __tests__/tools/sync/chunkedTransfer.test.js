import { createHash, randomBytes } from 'node:crypto';

import { updateCapture } from '../../../tools/actions/editCaptures';
import {
  answerMatching,
  buildErrorResponse,
  dropConnection,
  isFileUpload,
  isPatch,
} from '../../support/interceptors';
import { startMemberPhone } from '../../support/startMemberPhone';

const MIB = 1024 * 1024;

let server, team, phone, projectId;

beforeEach(async () => {
  ({ server, team, phone, projectId } = await startMemberPhone());
});

const computeSha256 = (content) => createHash('sha256').update(content).digest('hex');

const fetchStoredSha256 = async (captureId) =>
  (await team.admin.api.get(`/captures/${captureId}`)).sha256;

const isLaterChunk = (request) =>
  isFileUpload(request) && !request.headers['Content-Range'].startsWith('bytes 0-');

const sendFirstChunkOnly = async (content) => {
  phone.interceptRequests(answerMatching(isLaterChunk, dropConnection));
  const captureId = await phone.takePhoto({ projectId, kind: 'video', content });
  await phone.finishSync();
  phone.stopIntercepting();
  phone.requests.length = 0;
  return captureId;
};

const retryAfterBackOff = async () => {
  phone.controls.advanceClock(30_000);
  await phone.finishSync();
};

it('sends a 4 MB photo over a link that drops every request above 2 MB', async () => {
  const content = randomBytes(4_000_000);
  const isTooLarge = (request) => isFileUpload(request) && request.body.length > 2_000_000;
  phone.interceptRequests(answerMatching(isTooLarge, dropConnection));
  const captureId = await phone.takePhoto({ projectId, content });
  await phone.finishSync();

  await retryAfterBackOff();

  expect(await fetchStoredSha256(captureId)).toBe(computeSha256(content));
});

it('resumes after a restart from the last received byte', async () => {
  await sendFirstChunkOnly(randomBytes(9 * MIB));

  await phone.restartApp();
  await retryAfterBackOff();

  const ranges = phone.requests.filter(isFileUpload).map(({ headers }) => headers['Content-Range']);
  expect(ranges).toEqual([`bytes ${8 * MIB}-${9 * MIB - 1}/${9 * MIB}`]);
});

it('starts again when the server has dropped the earlier chunks', async () => {
  const content = randomBytes(9 * MIB);
  const captureId = await sendFirstChunkOnly(content);
  server.state.teams.get(team.id).files.delete(captureId);

  await retryAfterBackOff();

  expect(await fetchStoredSha256(captureId)).toBe(computeSha256(content));
});

it('sends smaller chunks after the signal was lost during a transfer', async () => {
  const loseSignal = () => {
    phone.controls.setConnectionType('none');
    return dropConnection();
  };
  phone.interceptRequests(answerMatching(isFileUpload, loseSignal));
  await phone.takePhoto({ projectId, content: randomBytes(2 * MIB) });
  await phone.finishSync();
  phone.stopIntercepting();

  await phone.syncOnWifi();

  const sizes = phone.requests.filter(isFileUpload).map(({ body }) => body.length);
  expect(sizes).toEqual([2 * MIB, MIB, MIB]);
});

it('holds the remaining chunks while a team-only mark made during the transfer is unsent', async () => {
  phone.controls.setConnectionType('none');
  const captureId = await phone.takePhoto({ projectId, content: randomBytes(9 * MIB) });
  phone.interceptRequests(async (request, forwardRequest) => {
    if (isFileUpload(request)) {
      await updateCapture(phone.session, { captureId, fields: { isInternal: true } });
    }
    return isPatch(request) ? buildErrorResponse(503, 'service_unavailable') : forwardRequest();
  });

  await phone.syncOnWifi();

  expect(await team.admin.api.get(`/captures/${captureId}`)).toMatchObject({
    uploadState: 'uploading',
  });
});
