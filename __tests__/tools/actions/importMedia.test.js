import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { uploadCapture } from '../../../dev/apiClient/captures';
import { createProject } from '../../../tools/actions/editProjects';
import { importMedia } from '../../../tools/actions/importMedia';
import { listCaptures } from '../../../tools/database/captures';
import { listFileNames } from '../../support/phoneFiles';
import { writePickedMedia } from '../../support/pickedFiles';
import { startMemberPhone } from '../../support/startMemberPhone';

let phone, projectId, team;

beforeEach(async () => {
  ({ phone, projectId, team } = await startMemberPhone());
  phone.controls.setConnectionType('none');
});

const importFiles = async (...fileFields) => {
  const pickedFiles = await Promise.all(
    fileFields.map((fields) => writePickedMedia(phone, fields)),
  );
  return importMedia(phone.session, { projectId, pickedFiles });
};

it('sends a photo as imported, with its own time and location', async () => {
  const exif = {
    DateTimeOriginal: '2024:07:04 20:25:08',
    OffsetTimeOriginal: '-05:00',
    GPSLatitude: 30.39,
    GPSLongitude: -86.59,
  };
  const { captureIds } = await importFiles({ exif });

  await phone.syncOnWifi();

  expect(await team.admin.api.get(`/captures/${captureIds[0]}`)).toMatchObject({
    source: 'import',
    uploadState: 'uploaded',
    takenAt: '2024-07-04T20:25:08.000-05:00',
    lat: 30.39,
    lng: -86.59,
  });
});

it('stores a HEIC photo under its own extension', async () => {
  await importFiles({ mimeType: 'image/heic' });

  const [capture] = await phone.runQuery(listCaptures);
  expect(capture.originalPath).toMatch(/\.heic$/);
});

it('counts a photo with no date as undated', async () => {
  expect(await importFiles({ exif: null })).toMatchObject({ undatedCount: 1 });
});

describe('duplicates', () => {
  it('skips the second copy within one pick', async () => {
    const summary = await importFiles({ name: 'a.jpg' }, { name: 'b.jpg' });

    expect(summary.skippedGroups).toEqual([{ reason: 'duplicate', names: ['b.jpg'] }]);
  });

  it('skips a copy of a queued capture', async () => {
    await phone.takePhoto({ projectId, content: 'roof' });

    expect(await importFiles({ content: 'roof' })).toMatchObject({ captureIds: [] });
  });

  it('skips a copy of a capture that a teammate uploaded', async () => {
    await uploadCapture(team.admin, { projectId, content: Buffer.from('roof') });
    await phone.syncOnWifi();

    const summary = await importFiles({ content: 'roof' });

    expect(summary.skippedGroups).toMatchObject([{ reason: 'duplicate' }]);
  });

  it('adds different files of equal size', async () => {
    const summary = await importFiles({ content: 'roof' }, { content: 'wall' });

    expect(summary.captureIds).toHaveLength(2);
  });

  it('adds a file that only another project holds', async () => {
    const otherProjectId = await createProject(phone.session, { name: 'Elm St' });
    await phone.takePhoto({ projectId: otherProjectId, content: 'roof' });

    expect(await importFiles({ content: 'roof' })).toMatchObject({ skippedCount: 0 });
  });
});

describe('skipped files', () => {
  it('adds the files after one that cannot be read', async () => {
    const summary = await importFiles({ uri: 'file:///missing.jpg' }, {});

    expect(summary).toMatchObject({
      captureIds: [expect.any(String)],
      skippedGroups: [{ reason: 'failed' }],
    });
  });

  it('keeps no copy of a refused file', async () => {
    await importFiles({ mimeType: 'image/gif' });

    expect(listFileNames(phone, phone.session.downloadsDirectory)).toEqual([]);
  });

  it('does not move a file that the picker did not copy', async () => {
    const file = await writePickedMedia(phone, { kind: null });

    await importMedia(phone.session, { projectId, pickedFiles: [file] });

    expect(existsSync(fileURLToPath(file.uri))).toBe(true);
  });
});
