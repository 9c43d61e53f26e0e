import sharp from 'sharp';

import { createCapture, uploadCapture } from '../dev/apiClient/captures';
import { createProject } from '../dev/apiClient/projects';
import { readScene } from '../dev/scenes/sceneFiles';
import { expect, test } from './support/fixtures';
import { chooseProjectAction, getGridPhotos, openProject } from './support/projects';

const uploadSmallPhotos = async (account, { projectId, count }) => {
  const content = await sharp(readScene('gutter')).resize(48).toBuffer();
  for (let index = 0; index < count; index += 1) {
    const { id } = await createCapture(account, { projectId, sizeBytes: content.length });
    await account.api.uploadFile(`/captures/${id}/file`, content);
  }
};

const selectAllPhotos = async (phone, expectedCount) => {
  await chooseProjectAction(phone, 'Select photos');
  await phone.getButton('Select all').click();
  await expect(phone.getText(`${expectedCount} selected`)).toBeVisible();
};

test('200 photos moved in one action offline end up the same on a second phone', async ({
  team,
  openPhone,
}) => {
  test.slow();
  const project = await createProject(team.admin);
  await createProject(team.admin, { name: 'New build', address: '408 Larch Ave' });
  await uploadSmallPhotos(team.member, { projectId: project.id, count: 200 });
  const office = await openPhone({ account: team.viewer });
  const phone = await openPhone({ account: team.member, connection: 'cellular' });
  await openProject(phone);
  await expect(phone.getText('200 photos')).toBeVisible();
  await phone.setConnectionType('none');

  await selectAllPhotos(phone, 200);
  await phone.getButton('Move').click();
  await phone.getText('408 Larch Ave').click();
  await expect(phone.getText('No photos yet')).toBeVisible();
  await phone.setConnectionType('cellular');

  await expect(office.getButton(/^12 Oak St.*No photos yet/)).toBeVisible({ timeout: 180_000 });
  await openProject(office, '408 Larch Ave');
  await expect(office.getText('200 photos')).toBeVisible();
});

test('an area set on a selection reaches the server', async ({ team, openPhone }) => {
  const project = await createProject(team.admin);
  const capture = await uploadCapture(team.member, { projectId: project.id });
  const phone = await openPhone({ account: team.member });
  await openProject(phone);
  await expect(getGridPhotos(phone)).toHaveCount(1);

  await selectAllPhotos(phone, 1);
  await phone.getButton('Organize').click();
  await phone.getButton('Set the area').click();
  await phone.getButton('Kitchen').click();

  await expect
    .poll(() => team.admin.api.get(`/captures/${capture.id}`))
    .toMatchObject({ area: 'Kitchen' });
});

test('a deleted photo is restored from the trash', async ({ team, openPhone }) => {
  const project = await createProject(team.admin);
  await uploadCapture(team.member, { projectId: project.id, caption: 'Ridge cap' });
  const phone = await openPhone({ account: team.member });
  await openProject(phone);
  await expect(getGridPhotos(phone)).toHaveCount(1);
  await selectAllPhotos(phone, 1);
  await phone.getButton('Delete').click();
  await expect.poll(async () => (await team.member.api.get('/trash')).results).toHaveLength(1);
  await phone.getButton('Back').click();

  await phone.openTab('Account');
  await phone.getButton('Trash').click();
  await phone.getButton('Restore Ridge cap').click();
  await expect(phone.getText('The trash is empty')).toBeVisible();

  await phone.getButton('Back').click();
  await openProject(phone);
  await expect(getGridPhotos(phone)).toHaveCount(1);
});
