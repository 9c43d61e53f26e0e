import { uploadCapture } from '../dev/apiClient/captures';
import { createLink } from '../dev/apiClient/links';
import { createProject } from '../dev/apiClient/projects';
import { expect, test } from './support/fixtures';
import { openLinksTab, submitGalleryPassword } from './support/gallery';

const uploadCaptioned = (account, project, captions) =>
  Promise.all(
    captions.map((caption) => uploadCapture(account, { projectId: project.id, caption })),
  );

const copyLinkUrl = async (phone) => {
  await phone.getButton('Copy').click();
  await expect(phone.getText('Copied')).toBeVisible();
  return phone.getClipboardText();
};

test('acceptance check 8: a link asks for its password, counts a view and can be revoked', async ({
  team,
  openPhone,
  openBrowser,
}) => {
  const project = await createProject(team.member);
  await uploadCaptioned(team.member, project, ['Front of the house']);
  const phone = await openPhone({ account: team.member });
  const page = await openBrowser();

  await test.step('create a link with a password that expires tomorrow', async () => {
    await openLinksTab(phone, project);
    await phone.getButton('New link').click();
    await phone.page.getByRole('switch', { name: 'Password' }).click();
    await phone.getField('Link password').fill('secret1');
    await phone.getButton('Set password').click();
    await phone.page.getByRole('switch', { name: 'Expires' }).click();
    await phone.page.getByRole('radio', { name: '1 day' }).click();
    await phone.getButton('Create and share').click();
  });

  await test.step('the password is required', async () => {
    await page.goto(await copyLinkUrl(phone));
    await expect(page.getByLabel('Password')).toBeVisible();
    await expect(page.getByText(project.name)).toHaveCount(0);
  });

  await test.step('the gallery shows and the view count becomes 1', async () => {
    await submitGalleryPassword(page, 'secret1');
    await expect(page.getByAltText('Front of the house')).not.toHaveJSProperty('naturalWidth', 0);
    await expect(page.getByText('Available until')).toBeVisible();
    await expect(phone.page.getByRole('group', { name: '1 View', exact: true })).toBeVisible();
  });

  await test.step('after revoking, the same URL is unavailable', async () => {
    await phone.getButton('Revoke link').click();
    await phone.getButton('Revoke').click();
    await expect(phone.getText('Revoked')).toBeVisible();
    expect((await page.reload()).status()).toBe(410);
    await expect(page.getByText('This link is no longer available.')).toBeVisible();
  });
});

test('a link shows only the photos chosen for it', async ({ team, openPhone, openBrowser }) => {
  const project = await createProject(team.member);
  await uploadCaptioned(team.member, project, ['Chimney', 'Gutter']);
  const phone = await openPhone({ account: team.member });
  const page = await openBrowser();
  await openLinksTab(phone, project);

  await phone.getButton('New link').click();
  await phone.getText('Whole project').click();
  await phone.page.getByRole('radio', { name: 'Choose photos' }).click();
  await phone.page.getByRole('checkbox', { name: 'Gutter' }).click();
  await phone.getButton('Done').click();
  await phone.getButton('Create and share').click();

  await page.goto(await copyLinkUrl(phone));
  await expect(page.getByRole('figure')).toHaveText([/Gutter/]);
});

test('moved and team-only photos leave a link, and the editor counts them', async ({
  team: { member },
  openPhone,
  openBrowser,
}) => {
  const project = await createProject(member);
  const otherProject = await createProject(member, { name: 'Elm St', address: '4 Elm St' });
  const captures = await uploadCaptioned(member, project, ['Wrong job', 'Gate code', 'Gutter']);
  const captureIds = captures.map(({ id }) => id);
  const link = await createLink(member, { projectId: project.id, captureIds, label: 'Adjuster' });

  await member.api.patch(`/captures/${captureIds[0]}`, { projectId: otherProject.id });
  await member.api.patch(`/captures/${captureIds[1]}`, { isInternal: true });

  const page = await openBrowser();
  await page.goto(link.url);
  await expect(page.getByRole('figure')).toHaveText([/Gutter/]);
  const phone = await openPhone({ account: member });
  await openLinksTab(phone, project);
  await phone.getText('Adjuster').click();
  await expect(phone.page.getByText('1 photo left out: moved to another project')).toBeVisible();
  await expect(phone.page.getByText('1 photo left out: team only')).toBeVisible();
});
