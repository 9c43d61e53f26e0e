import { uploadCapture } from '../dev/apiClient/captures';
import { createProject } from '../dev/apiClient/projects';
import { expect, test } from './support/fixtures';
import { getGridPhotos, openProject } from './support/projects';

test('acceptance check 10: a viewer can export, but not shoot, annotate or delete', async ({
  team,
  openPhone,
}) => {
  const project = await createProject(team.admin);
  await uploadCapture(team.member, { projectId: project.id });
  const phone = await openPhone({ account: team.viewer });
  await expect(phone.page.getByRole('tab')).toHaveText([/Projects/, /Library/, /Account/]);

  await openProject(phone);
  await expect(getGridPhotos(phone)).toHaveCount(1);
  await expect(phone.getButton('Take photo')).toHaveCount(0);

  await getGridPhotos(phone).click();
  await expect(phone.getText(`Taken by ${team.member.displayName}`)).toBeVisible();
  await expect(phone.getButton(/^(Mark up|Delete)$/)).toHaveCount(0);

  await phone.getButton('Back').click();
  await phone.getButton('More options').click();
  await expect(phone.getButton('Export ZIP')).toBeEnabled();
  await expect(phone.getButton('Delete project')).toHaveCount(0);
});
