import { buildLayer, createAnnotation } from '../../../dev/apiClient/annotations';
import { flattenAnnotation } from '../../../tools/actions/flattenAnnotation';
import { saveAnnotation } from '../../../tools/actions/saveAnnotation';
import { getCapture } from '../../../tools/database/captures';
import { findRunnableFlattenJob } from '../../../tools/database/flattenJobs';
import { listUnsentUploads } from '../../../tools/database/uploadQueue';
import { startMemberPhone } from '../../support/startMemberPhone';
import { uploadPhoto } from '../../support/uploadPhoto';

const SIZE = { width: 3000, height: 4000 };
const LAYER = buildLayer(SIZE);
const LATER_LAYER = buildLayer(SIZE, 'Repaired');

let phone, team, projectId, captureId;

beforeEach(async () => {
  ({ phone, team, projectId } = await startMemberPhone());
  captureId = await phone.takePhoto({ projectId });
  await phone.finishSync();
});

const saveLayer = (layer = LAYER) => saveAnnotation(phone.session, { captureId, layer });

const findJob = ({ canDownload = false } = {}) =>
  phone.runQuery(findRunnableFlattenJob, {
    nowMs: phone.session.services.clock.getNowMs(),
    canDownload,
  });

const renderFile = () => phone.controls.writePickerFile({ content: 'flattened', extension: 'jpg' });

const runJob = (job, renderLayer = renderFile) =>
  flattenAnnotation(phone.session, job, { renderLayer, signal: new AbortController().signal });

const getAnnotation = async () => (await phone.runQuery(getCapture, { captureId })).annotation;

it('keeps the flatten job when the app is killed after the layer was saved', async () => {
  await saveLayer();

  await phone.restartApp();

  expect(await findJob()).toMatchObject({ captureId, layer: LAYER });
});

it('uploads the flattened copy', async () => {
  await saveLayer();

  await runJob(await findJob());
  await phone.finishSync();

  const file = await team.viewer.api.downloadFile(`/captures/${captureId}/file?variant=annotated`);
  expect(file.toString()).toBe('flattened');
});

it('runs the job for a teammate’s photo only when downloads are allowed', async () => {
  ({ id: captureId } = await uploadPhoto(team.admin, { projectId }));
  await phone.finishSync();

  await saveLayer();

  expect(await findJob()).toBeNull();
  expect(await findJob({ canDownload: true })).toMatchObject({ captureId });
});

it('tries a failed job again after 30 seconds', async () => {
  await saveLayer();

  await runJob(await findJob(), () => Promise.reject(new Error('Out of memory')));

  expect(await findJob()).toBeNull();
  phone.controls.advanceClock(30_000);
  expect(await findJob()).toMatchObject({ failureCount: 1 });
});

it('drops the job once a teammate has replaced the annotation', async () => {
  await saveLayer();
  await phone.finishSync();

  await createAnnotation(team.admin, { capture: { id: captureId }, layer: LATER_LAYER });
  await phone.finishSync();

  expect(await findJob()).toBeNull();
});

it('keeps a later annotation current when an earlier one finishes flattening', async () => {
  phone.controls.setConnectionType('none');
  await saveLayer();
  const earlierJob = await findJob();
  await saveLayer(LATER_LAYER);

  await runJob(earlierJob);

  expect((await getAnnotation()).layer).toEqual(LATER_LAYER);
});

it('does not send the flattened copy of a replaced annotation', async () => {
  phone.controls.setConnectionType('none');
  await saveLayer();
  await runJob(await findJob());

  await saveLayer(LATER_LAYER);

  expect(await phone.runQuery(listUnsentUploads)).toEqual([]);
});

it('removes the annotation when the layer has no shapes', async () => {
  await saveLayer();

  await saveLayer({ ...LAYER, shapes: [] });
  await phone.finishSync();

  expect((await team.viewer.api.get(`/captures/${captureId}`)).annotation).toBeNull();
});
