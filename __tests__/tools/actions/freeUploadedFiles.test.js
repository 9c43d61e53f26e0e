import { freeUploadedFiles } from '../../../tools/actions/manageStorage';
import { getCapture } from '../../../tools/database/captures';
import { hasFile } from '../../support/phoneFiles';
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

const hasOriginal = ({ originalPath }) => hasFile(phone, originalPath);

it('deletes an original that the server has confirmed', async () => {
  const capture = await takeAndSyncPhoto();

  await freeUploadedFiles(phone.session);

  expect(hasOriginal(capture)).toBe(false);
});

it('returns the bytes that it freed', async () => {
  const capture = await takeAndSyncPhoto();

  expect(await freeUploadedFiles(phone.session)).toBe(capture.sizeBytes);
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

  expect(hasOriginal(capture)).toBe(true);
});

it('keeps an original when the server has been restored since the last pull', async () => {
  const capture = await takeAndSyncPhoto();
  server.state.epoch = 'restored';

  await freeUploadedFiles(phone.session);

  expect(hasOriginal(capture)).toBe(true);
});

it('keeps an original when the epoch cannot be checked', async () => {
  const capture = await takeAndSyncPhoto();
  phone.controls.setConnectionType('none');

  await expect(freeUploadedFiles(phone.session)).rejects.toMatchObject({ code: 'unreachable' });

  expect(hasOriginal(capture)).toBe(true);
});
