import { uploadAttachment } from '../dev/apiClient/attachments';
import { createExport } from '../dev/apiClient/fileJobs';
import { createProject } from '../dev/apiClient/projects';
import { receiveSharedFile, unpackZip } from './support/documents';
import { expect, test } from './support/fixtures';
import { PERMIT_FILE, pickFiles } from './support/pickers';
import { chooseProjectAction, openProject } from './support/projects';

test('a viewer opens a project file that a member added offline', async ({ team, openPhone }) => {
  await createProject(team.admin);
  const phone = await openPhone({ account: team.member });
  await openProject(phone);
  await phone.setConnectionType('none');
  await chooseProjectAction(phone, 'Project files');
  await pickFiles(phone, () => phone.getButton('Add a file').click(), [PERMIT_FILE]);
  await expect(phone.getText(PERMIT_FILE.name)).toBeVisible();
  await phone.setConnectionType('wifi');

  const office = await openPhone({ account: team.viewer });
  await openProject(office);
  await office.getText('1 file').click();
  const content = await receiveSharedFile(office, /^Building permit/);

  expect(content.equals(PERMIT_FILE.buffer)).toBe(true);
});

test('an export holds the project files', async ({ team }) => {
  const { id: projectId } = await createProject(team.admin);
  await uploadAttachment(team.member, { projectId, name: 'Permit.pdf' });

  const { id } = await createExport(team.viewer, { projectId });

  const files = unpackZip(await team.viewer.api.downloadFile(`/exports/${id}/file`));
  expect([...files.keys()]).toContainEqual(expect.stringMatching(/Files\/Permit\.pdf$/));
});
