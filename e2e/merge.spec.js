import { uploadCapture } from '../dev/apiClient/captures';
import { createLink } from '../dev/apiClient/links';
import { createProject, mergeProject } from '../dev/apiClient/projects';
import { getProjectChip, takeQueuedPhotos, waitForUploadedCaptures } from './support/cameraSteps';
import { expect, test } from './support/fixtures';
import { chooseProjectAction, getGridPhotos, openProject } from './support/projects';

const TARGET_FIELDS = { name: 'New build', address: '408 Larch Ave' };

test('after a merge, a second phone shows one project with all photos', async ({
  team,
  openPhone,
}) => {
  const source = await createProject(team.admin);
  const target = await createProject(team.admin, TARGET_FIELDS);
  await uploadCapture(team.member, { projectId: source.id });
  await uploadCapture(team.member, { projectId: target.id });
  const office = await openPhone({ account: team.viewer });
  await expect(office.getText(source.address)).toBeVisible();
  const phone = await openPhone({ account: team.admin });
  await openProject(phone, source.address);

  await chooseProjectAction(phone, 'Merge into another project');
  await phone.getText(target.address).click();
  await phone.getButton('Merge projects').click();

  await expect(getGridPhotos(phone)).toHaveCount(2);
  await expect(office.getText(source.address)).toBeHidden();
  await openProject(office, target.address);
  await expect(getGridPhotos(office)).toHaveCount(2);
});

test('a photo taken offline during a merge reaches the surviving project, not its link', async ({
  team,
  openPhone,
}) => {
  const source = await createProject(team.admin, { name: '12 Oak St' });
  const phone = await openPhone({ account: team.member });
  await expect(getProjectChip(phone)).toContainText(source.name);
  await phone.setConnectionType('none');
  await takeQueuedPhotos(phone, 1);
  const target = await createProject(team.admin, TARGET_FIELDS);
  const link = await createLink(team.admin, { projectId: target.id });
  await mergeProject(team.admin, { source, target });

  await phone.setConnectionType('wifi');

  await waitForUploadedCaptures(team.admin, { projectId: target.id, count: 1 });
  expect(await team.admin.api.get(`/links/${link.id}`)).toMatchObject({ captureCount: 0 });
});
