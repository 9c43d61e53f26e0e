import fs from 'node:fs/promises';
import path from 'node:path';

import { createProject as createServerProject } from '../dev/apiClient/projects';
import { moveCaptures, updateCapture } from '../tools/actions/editCaptures';
import { createProject } from '../tools/actions/editProjects';
import { freeUploadedFiles } from '../tools/actions/manageStorage';
import { listCaptures } from '../tools/database/captures';
import { expect, test } from './support/fixtures';
import { computeSha256, createJpeg } from './support/media';
import { runProgram } from './support/processes';

const PHOTO_SIZE_BYTES = 50_000;
const FIRST_RETRY_DELAY_MS = 30_000;

// Both functions follow docs/deployment.md.
const createBackup = async ({ settings }, directory) => {
  const { DATABASE_URL, MEDIA_ROOT } = settings.environment;
  const dumpPath = path.join(directory, 'database.dump');
  await runProgram('pg_dump', ['--format', 'custom', '--file', dumpPath, DATABASE_URL]);
  await fs.cp(MEDIA_ROOT, path.join(directory, 'media'), { recursive: true });
};

const restoreBackup = async (stack, directory) => {
  const { DATABASE_URL, MEDIA_ROOT } = stack.settings.environment;
  const dumpPath = path.join(directory, 'database.dump');
  await stack.stopProcesses();
  await stack.eraseData();
  await stack.runPython(['manage.py', 'create_database']);
  await runProgram('pg_restore', ['--no-owner', '--dbname', DATABASE_URL, dumpPath]);
  await fs.cp(path.join(directory, 'media'), MEDIA_ROOT, { recursive: true });
  for (const command of ['migrate', 'start_new_epoch', 'check_files']) {
    await stack.runPython(['manage.py', command]);
  }
  await stack.startApi();
};

// The first round notices a restore, the second sends, and the third pulls what the others sent.
const syncPhones = async (phones) => {
  for (const phone of [...phones, ...phones, ...phones]) {
    phone.controls.advanceClock(FIRST_RETRY_DELAY_MS);
    await phone.finishSync();
  }
};

const indexCaptures = (captures) =>
  Object.fromEntries(
    captures.map(({ id, projectId, isInternal, sha256 }) => [
      id,
      { projectId, isInternal, sha256 },
    ]),
  );

test('phones send again what a restored backup lacks', async ({
  stack,
  team,
  startPhone,
}, testInfo) => {
  const { id: projectId } = await createServerProject(team.admin);
  const phone = await startPhone({ account: team.member });
  const officePhone = await startPhone({ account: team.admin });
  const phones = [phone, officePhone];
  const expectedCaptures = {};
  const takePhoto = async (camera = phone) => {
    const content = await createJpeg(PHOTO_SIZE_BYTES);
    const id = await camera.takePhoto({ projectId, content });
    expectedCaptures[id] = { projectId, isInternal: false, sha256: computeSha256(content) };
    return id;
  };
  const markTeamOnly = async ({ session }, captureId) => {
    await updateCapture(session, { captureId, fields: { isInternal: true } });
    expectedCaptures[captureId].isInternal = true;
  };
  const moveToNewProject = async ({ session }, captureId) => {
    const newProjectId = await createProject(session, { name: '9 Elm Ave' });
    await moveCaptures(session, { captureIds: [captureId], projectId: newProjectId });
    expectedCaptures[captureId].projectId = newProjectId;
  };

  const backedUpIds = [await takePhoto(), await takePhoto(), await takePhoto()];
  await syncPhones(phones);
  await createBackup(stack, testInfo.outputPath());

  await markTeamOnly(phone, backedUpIds[0]);
  await moveToNewProject(phone, backedUpIds[1]);
  const laterIds = [await takePhoto(), await takePhoto(), await takePhoto()];
  await takePhoto(officePhone);
  await syncPhones(phones);
  await markTeamOnly(phone, laterIds[0]);
  await moveToNewProject(phone, laterIds[1]);
  await syncPhones(phones);
  phone.controls.setConnectionType('none');
  // One mark is still in the author's outbox, and only the office knows of the other.
  await markTeamOnly(phone, laterIds[2]);
  await markTeamOnly(officePhone, backedUpIds[2]);
  await takePhoto();
  await officePhone.finishSync();

  await restoreBackup(stack, testInfo.outputPath());
  const restoredLibrary = await team.admin.api.get('/library');
  const freedBytes = await freeUploadedFiles(officePhone.session);
  phone.requests.length = 0;
  phone.controls.setConnectionType('wifi');
  await syncPhones(phones);

  await test.step('the backup holds only the earlier photos', () =>
    expect(restoredLibrary.results).toHaveLength(backedUpIds.length));
  await test.step('a phone frees nothing before it has sent its files again', () =>
    expect(freedBytes).toBe(0));
  await test.step('the server has every photo', async () => {
    const { results } = await team.admin.api.get('/library');
    expect(indexCaptures(results)).toEqual(expectedCaptures);
  });
  await test.step('both phones have every photo', async () => {
    for (const { runQuery } of phones) {
      expect(indexCaptures(await runQuery(listCaptures))).toEqual(expectedCaptures);
    }
  });
  await test.step('a file that the backup holds costs one byte', () => {
    const resentBodies = phone.requests
      .filter((request) => backedUpIds.some((id) => request.path === `/captures/${id}/file`))
      .map(({ body }) => body);
    expect(Buffer.concat(resentBodies)).toHaveLength(backedUpIds.length);
  });
  await test.step('check_files finds no problem', () =>
    stack.runPython(['manage.py', 'check_files']));
});
