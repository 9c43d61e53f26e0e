import { uploadCapture } from '../dev/apiClient/captures';
import { createProject } from '../dev/apiClient/projects';
import { expect, test } from './support/fixtures';
import { chooseProjectAction, getGridPhotos, openProject } from './support/projects';

test('acceptance check 1: a project created from the empty state is listed', async ({
  team,
  openPhone,
}) => {
  const phone = await openPhone({ account: team.member });
  await phone.openTab('Projects');
  await expect(phone.getText('No projects yet — create one')).toBeVisible();

  await phone.getButton('New project').click();
  await phone.getField('Address').fill('12 Oak St');
  await phone.getButton('Create project').click();
  await expect(phone.getText('No photos yet')).toBeVisible();
  await phone.getButton('Back').click();

  await expect(phone.getButton(/^12 Oak St/)).toBeVisible();
});

test('an offline edit reaches a teammate after reconnecting', async ({ team, openPhone }) => {
  await createProject(team.admin);
  const office = await openPhone({ account: team.viewer });
  const phone = await openPhone({ account: team.member });
  await openProject(phone);
  await phone.setConnectionType('none');

  await chooseProjectAction(phone, 'Edit project');
  await phone.getField('Job name').fill('Gutters');
  await phone.getButton('Save').click();
  await phone.setConnectionType('cellular');

  await expect(office.getText('Gutters')).toBeVisible();
});

test('an archived project moves to the Archived list', async ({ team, openPhone }) => {
  await createProject(team.admin);
  const phone = await openPhone({ account: team.member });
  await openProject(phone);

  await chooseProjectAction(phone, 'Archive project');
  await phone.getButton('Back').click();
  await phone.getButton('Archived').click();

  await expect(phone.getButton(/^12 Oak St/)).toBeVisible();
});

test('an admin undoes the deletion of a project', async ({ team, openPhone }) => {
  const project = await createProject(team.admin);
  await uploadCapture(team.member, { projectId: project.id });
  const phone = await openPhone({ account: team.admin });
  await openProject(phone);
  await chooseProjectAction(phone, 'Delete project');
  await expect.poll(async () => (await team.admin.api.get('/projects')).results).toEqual([]);

  await phone.getButton('Undo').click();
  await phone.getText('12 Oak St').click();

  await expect(getGridPhotos(phone)).toHaveCount(1);
});

test('an area chip filters the grid', async ({ team, openPhone }) => {
  const project = await createProject(team.admin);
  await uploadCapture(team.member, { projectId: project.id, area: 'Kitchen', caption: 'Sink' });
  await uploadCapture(team.member, { projectId: project.id, area: 'North slope' });
  const phone = await openPhone({ account: team.member });
  await openProject(phone);
  await expect(getGridPhotos(phone)).toHaveCount(2);

  await phone.getButton('Kitchen').click();

  await expect(getGridPhotos(phone)).toHaveCount(1);
  await expect(phone.getButton(/^Photo, .*Sink/)).toBeVisible();
});

test('the project shows how many photos are still on a teammate’s phone', async ({
  team,
  openPhone,
}) => {
  await createProject(team.admin);
  const office = await openPhone({ account: team.admin });
  await openProject(office);
  const phone = await openPhone({ account: team.member, connection: 'cellular' });
  await expect(phone.getButton(/^Project: 12 Oak St/)).toBeVisible();

  await phone.getButton('Take photo').click();
  await phone.getButton('Take photo').click();

  await expect(
    office.getText(new RegExp(`${team.member.displayName} has 2 photos waiting`)),
  ).toBeVisible();
});
