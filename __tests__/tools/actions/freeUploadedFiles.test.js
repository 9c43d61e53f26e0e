import { freeUploadedFiles } from '../../../tools/actions/manageStorage';
import { getCapture } from '../../../tools/database/captures';
import { startMemberPhone } from '../../support/startMemberPhone';

let server, projectId, phone;

beforeEach(async () => {
  ({ server, projectId, phone } = await startMemberPhone());
});

const takeAndSyncPhoto = async () => {
  const captureId = await phone.takePhoto({ projectId });
  await phone.finishSync();
  return phone.runQuery(getCapture, { captureId });
};

const hasOriginal = async ({ originalPath }) =>
  (await phone.session.services.files.getSizeBytes(originalPath)) !== null;

it('deletes an original that the server has confirmed', async () => {
  const capture = await takeAndSyncPhoto();

  const freedBytes = await freeUploadedFiles(phone.session);

  expect(freedBytes).toBe(capture.sizeBytes);
  expect(await hasOriginal(capture)).toBe(false);
});

it('leaves the capture in its project', async () => {
  const { id: captureId } = await takeAndSyncPhoto();

  await freeUploadedFiles(phone.session);

  expect(await phone.runQuery(getCapture, { captureId })).toMatchObject({ originalPath: null });
});

it('keeps an original that waits for Wi-Fi', async () => {
  phone.controls.setConnectionType('cellular');
  const capture = await takeAndSyncPhoto();

  await freeUploadedFiles(phone.session);

  expect(await hasOriginal(capture)).toBe(true);
});

it('keeps an original when the server has been restored since the last pull', async () => {
  const capture = await takeAndSyncPhoto();
  server.state.epoch = 'restored';

  await freeUploadedFiles(phone.session);

  expect(await hasOriginal(capture)).toBe(true);
});

it('keeps an original when the epoch cannot be checked', async () => {
  const capture = await takeAndSyncPhoto();
  phone.controls.setConnectionType('none');

  await expect(freeUploadedFiles(phone.session)).rejects.toMatchObject({ code: 'unreachable' });

  expect(await hasOriginal(capture)).toBe(true);
});
