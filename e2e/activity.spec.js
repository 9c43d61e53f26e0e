import { uploadCapture } from '../dev/apiClient/captures';
import { createLink } from '../dev/apiClient/links';
import { createProject } from '../dev/apiClient/projects';
import { expect, test } from './support/fixtures';
import { openProject } from './support/projects';

test('a teammate’s run of photos appears as one entry with no refresh', async ({
  team,
  openPhone,
}) => {
  const project = await createProject(team.admin);
  const phone = await openPhone({ account: team.viewer });
  await openProject(phone);
  await phone.openTab('Activity');
  await expect(phone.getText('Nothing has happened yet')).toBeVisible();

  await uploadCapture(team.member, { projectId: project.id });
  await uploadCapture(team.member, { projectId: project.id, scene: 'gutter' });

  await expect(phone.getText(`${team.member.displayName} added 2 photos`)).toBeVisible();
});

test('the entry of a gallery link shows its label', async ({ team, project, openPhone }) => {
  await createLink(team.member, { projectId: project.id, label: 'For the adjuster' });
  const phone = await openPhone({ account: team.viewer });
  await openProject(phone);

  await phone.openTab('Activity');

  await expect(phone.getText(/· For the adjuster$/)).toBeVisible();
});
