import { moveCaptures } from '../../../tools/actions/editCaptures';
import { createProject } from '../../../tools/actions/editProjects';
import { findCapturePair } from '../../../tools/database/capturePairs';
import { listCaptureIds, listCaptures } from '../../../tools/database/captures';
import { startMemberPhone } from '../../support/startMemberPhone';

let phone, projectId, beforeId, afterId;

beforeEach(async () => {
  ({ phone, projectId } = await startMemberPhone());
  phone.controls.setConnectionType('none');
  beforeId = await phone.takePhoto({ projectId });
  afterId = await phone.takePhoto({ projectId, beforeCaptureId: beforeId });
});

it('lists ids in the order of the grid', async () => {
  const captures = await phone.runQuery(listCaptures, { projectId });

  expect(await phone.runQuery(listCaptureIds, { projectId })).toEqual(captures.map(({ id }) => id));
});

it('leaves out the ids of captures that the phone lacks', async () => {
  const captureIds = [beforeId, 'unknown', afterId];

  expect(await phone.runQuery(listCaptureIds, { captureIds })).toEqual([beforeId, afterId]);
});

it('finds the same pair from either photo', async () => {
  const expectedPair = { before: { id: beforeId }, after: { id: afterId } };

  expect(await phone.runQuery(findCapturePair, { captureId: beforeId })).toMatchObject(
    expectedPair,
  );
  expect(await phone.runQuery(findCapturePair, { captureId: afterId })).toMatchObject(expectedPair);
});

it('finds no pair across projects', async () => {
  const otherProjectId = await createProject(phone.session, { name: 'Other job' });

  await moveCaptures(phone.session, { captureIds: [afterId], projectId: otherProjectId });

  expect(await phone.runQuery(findCapturePair, { captureId: beforeId })).toBeNull();
  expect(await phone.runQuery(findCapturePair, { captureId: afterId })).toBeNull();
});
