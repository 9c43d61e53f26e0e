import { randomUUID } from 'node:crypto';

import { uploadCapture } from '../dev/apiClient/captures';
import { createReport } from '../dev/apiClient/fileJobs';
import { createProject } from '../dev/apiClient/projects';
import { readScene } from '../dev/scenes/sceneFiles';
import { getProjectChip, takeQueuedPhotos } from './support/cameraSteps';
import { receiveSharedFile, unpackZip } from './support/documents';
import { expect, test } from './support/fixtures';
import { openProjectExports } from './support/reportSteps';

const findFile = (files, pattern) => [...files].find(([path]) => pattern.test(path))?.[1];

const uploadAnnotation = async (account, { id: captureId, width, height }, content) => {
  const id = randomUUID();
  const points = [
    [0, 0],
    [width, height],
  ];
  const shapes = [{ id: randomUUID(), type: 'arrow', color: '#FF3B30', strokeWidth: 8, points }];
  const layer = { version: 1, width, height, shapes };
  await account.api.post(`/captures/${captureId}/annotations`, { id, layer });
  await account.api.uploadFile(`/annotations/${id}/file`, content);
};

test('acceptance check 12: the ZIP holds the photos, annotated copies and reports', async ({
  team,
  openPhone,
}) => {
  const [original, annotatedCopy] = [readScene('roof-damage'), readScene('roof-new')];
  const project = await createProject(team.member);
  const capture = await uploadCapture(team.member, {
    projectId: project.id,
    content: original,
    caption: 'Hail',
  });
  await uploadAnnotation(team.member, capture, annotatedCopy);
  const report = await createReport(team.member, { captures: [capture] });
  const pdf = await team.member.api.downloadFile(`/reports/${report.id}/file`);
  const phone = await openPhone({ account: team.member });
  await openProjectExports(phone, project);

  await phone.getButton('Create ZIP').click();

  const files = unpackZip(await receiveSharedFile(phone, 'Download'));
  expect(findFile(files, /^Photos\/.* Hail\.jpg$/).equals(original)).toBe(true);
  expect(findFile(files, /^Photos\/.* Hail \(annotated\)\.jpg$/).equals(annotatedCopy)).toBe(true);
  expect(findFile(files, /^Reports\/.* Roof damage assessment\.pdf$/).equals(pdf)).toBe(true);
});

test('a photo still on the phone is listed as excluded in the ZIP', async ({ team, openPhone }) => {
  const project = await createProject(team.member);
  const phone = await openPhone({ account: team.member, connection: 'cellular' });
  await getProjectChip(phone).waitFor();
  await takeQueuedPhotos(phone, 1);
  await openProjectExports(phone, project);

  await phone.getButton('Create ZIP').click();

  const files = unpackZip(await receiveSharedFile(phone, 'Download'));
  expect(files.get('excluded.csv').toString()).toContain('Not uploaded yet');
});

test('a viewer copies a link that downloads all projects on a computer', async ({
  team,
  openPhone,
  request,
}) => {
  await createProject(team.member);
  const phone = await openPhone({ account: team.viewer });
  await phone.openTab('Account');
  await phone.getText('Exports').click();
  await phone.getButton('Create ZIP').click();

  await phone.getButton('Copy link').click();

  const response = await request.get(await phone.getClipboardText());
  expect([...unpackZip(await response.body()).keys()]).toContain(
    '12 Oak St - Hartley re-roof/index.html',
  );
});
