import { uploadCapture } from '../dev/apiClient/captures';
import { createProject } from '../dev/apiClient/projects';
import { waitForUploadedCaptures } from './support/cameraSteps';
import { expect, test } from './support/fixtures';
import { buildLibraryPhoto, pickFiles } from './support/pickers';
import { chooseProjectAction, getGridPhotos, openProject } from './support/projects';

const EXIF = {
  IFD2: { DateTimeOriginal: '2024:07:04 20:25:08', OffsetTimeOriginal: '-05:00' },
  IFD3: {
    GPSLatitudeRef: 'N',
    GPSLatitude: '30/1 30/1 0/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '86/1 15/1 0/1',
  },
};

const importFiles = (phone, files) =>
  pickFiles(phone, () => chooseProjectAction(phone, 'Import photos and videos'), files);

test('a photo imported offline arrives unchanged, with its own time and location', async ({
  team,
  openPhone,
}) => {
  const project = await createProject(team.admin);
  const photo = await buildLibraryPhoto('chimney', EXIF);
  const phone = await openPhone({ account: team.member });
  await openProject(phone);
  await phone.setConnectionType('none');

  await importFiles(phone, [photo]);
  await expect(phone.getText('1 added to the project')).toBeVisible();
  await phone.setConnectionType('wifi');

  const [capture] = await waitForUploadedCaptures(team.admin, { projectId: project.id, count: 1 });
  expect(capture).toMatchObject({
    source: 'import',
    takenAt: '2024-07-04T20:25:08-05:00',
    lat: 30.5,
    lng: -86.25,
  });
  const original = await team.admin.api.downloadFile(`/captures/${capture.id}/file`);
  expect(original.equals(photo.buffer)).toBe(true);
});

test('a photo that a teammate already uploaded is skipped', async ({ team, openPhone }) => {
  const project = await createProject(team.admin);
  const photo = await buildLibraryPhoto('chimney');
  await uploadCapture(team.admin, { projectId: project.id, content: photo.buffer });
  const phone = await openPhone({ account: team.member });
  await openProject(phone);
  await expect(getGridPhotos(phone)).toHaveCount(1);

  await importFiles(phone, [photo]);

  await expect(phone.getText('Already in this project')).toBeVisible();
});
