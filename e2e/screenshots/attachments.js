import { uploadAttachment } from '../../dev/apiClient/attachments';
import { expect, test } from '../support/fixtures';
import { createRoofProject } from '../support/gallery';
import { PERMIT_FILE, pickFiles } from '../support/pickers';
import { chooseProjectAction, getProjectPullPath, openProject } from '../support/projects';
import { captureState } from '../support/screenshots/capture';

const SIZES_BY_NAME = {
  'Signed authorization to repair and direction to pay, Hartley residence.docx': 48_000,
  'Estimate.xlsx': 212_000,
  'Roof measurements.pdf': 1_400_000,
};

const openProjectFiles = async (phone) => {
  await openProject(phone);
  await chooseProjectAction(phone, 'Project files');
};

test('project files', async ({ team, openPhone }) => {
  const { project } = await createRoofProject(team.admin);
  const phone = await openPhone({ account: team.admin });
  await openProjectFiles(phone);
  await expect(phone.getText('No files yet')).toBeVisible();
  await captureState(phone, 'empty');

  for (const [name, sizeBytes] of Object.entries(SIZES_BY_NAME)) {
    const content = Buffer.alloc(sizeBytes);
    await uploadAttachment(team.member, { projectId: project.id, name, content });
  }
  await expect(phone.getText('Roof measurements.pdf')).toBeVisible();
  await captureState(phone, 'list');

  await phone.getButton('Delete Estimate.xlsx').click();
  await captureState(phone, 'delete');
  await phone.getButton('Cancel').click();

  await phone.stallRequests('/attachments');
  await phone.getText('Roof measurements.pdf').click();
  await captureState(phone, 'downloading');
  await phone.getButton('Cancel').click();

  await phone.setConnectionType('none');
  await pickFiles(phone, () => phone.getButton('Add a file').click(), [PERMIT_FILE]);
  await expect(phone.getText(PERMIT_FILE.name)).toBeVisible();
  await captureState(phone, 'offline');

  const office = await openPhone({ account: team.viewer });
  await openProject(office);
  await expect(office.getText('3 files')).toBeVisible();
  await captureState(office, 'project-row');
  await office.getText('3 files').click();
  await expect(office.getText('Estimate.xlsx')).toBeVisible();
  await captureState(office, 'viewer');
});

test('project files that are not on the phone yet', async ({ team, openPhone }) => {
  const { project } = await createRoofProject(team.admin);
  const beforeLaunch = (phone) => phone.stallRequests(getProjectPullPath(project));
  const phone = await openPhone({ account: team.member, beforeLaunch });
  await openProjectFiles(phone);
  await captureState(phone, 'loading');

  await phone.failRequests(getProjectPullPath(project));
  await phone.restartApp();
  await openProjectFiles(phone);
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'error');
});

test('failing phone database', async ({ team, openPhone }) => {
  await createRoofProject(team.admin);
  const phone = await openPhone({ account: team.member });
  await phone.failDatabaseReads('FROM attachments LEFT JOIN');
  await openProjectFiles(phone);
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'database-error');
});
