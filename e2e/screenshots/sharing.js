import { addDays, addSeconds, endOfDay, formatISO } from 'date-fns';

import { createLink, revokeLink } from '../../dev/apiClient/links';
import { createProject } from '../../dev/apiClient/projects';
import { expect, test } from '../support/fixtures';
import { createRoofProject, openLinksTab } from '../support/gallery';
import { captureState } from '../support/screenshots/capture';

const LONG_LABEL = 'For the second adjuster at Northwestern Mutual Property and Casualty Company';

const createLinks = async (account) => {
  const { project, captureIds } = await createRoofProject(account);
  const addLink = (fields) => createLink(account, { projectId: project.id, ...fields });
  await revokeLink(account, await addLink({ label: 'Gutter quote', captureIds: [captureIds[4]] }));
  const expiredLink = await addLink({
    label: LONG_LABEL,
    expiresAt: formatISO(addSeconds(new Date(), 5)),
  });
  await addLink({
    label: 'For the adjuster',
    captureIds: captureIds.slice(0, 5),
    password: 'secret1',
    expiresAt: formatISO(endOfDay(addDays(new Date(), 7))),
  });
  await account.api.patch(`/captures/${captureIds[5]}`, { isInternal: true });
  await expect.poll(async () => (await fetch(expiredLink.url)).status).toBe(410);
  return project;
};

const captureLink = async (phone, label, state) => {
  await phone.getText(label).click();
  await phone.getText(/^12 Oak St · \d+ photos?$/).waitFor();
  await captureState(phone, state);
};

test('new link', async ({ team, openPhone }) => {
  const { project } = await createRoofProject(team.member);
  const phone = await openPhone({ account: team.member });
  await openLinksTab(phone, project);
  await phone.getText('No links yet').waitFor();
  await captureState(phone, 'tab-empty');

  await phone.getButton('New link').click();
  await phone.getButton('Create and share').waitFor();
  await captureState(phone, 'new');
  await phone.page.getByRole('switch', { name: 'Password' }).click();
  await phone.getField('Link password').fill('roof');
  await phone.getButton('Set password').click();
  await captureState(phone, 'password-too-short');
  await phone.getField('Link password').fill('secret1');
  await phone.getButton('Set password').click();

  await phone.getText('Whole project').click();
  await captureState(phone, 'scope');
  await phone.page.getByRole('radio', { name: 'Choose photos' }).click();
  await phone.page.getByRole('checkbox', { name: 'Gutter' }).click();
  await captureState(phone, 'choose-photos');
  await phone.getButton('Done').click();

  await phone.failRequests('/links');
  await phone.getButton('Create and share').click();
  await phone.page.getByRole('alert').waitFor();
  await captureState(phone, 'new-error');
});

test('saved links', async ({ team, openPhone }) => {
  const project = await createLinks(team.member);
  const phone = await openPhone({ account: team.member });
  await openLinksTab(phone, project);
  await phone.page.getByRole('button', { name: 'For the adjuster' }).locator('img').waitFor();
  await captureState(phone, 'tab-filled');

  await captureLink(phone, LONG_LABEL, 'expired-long-text');
  await phone.getButton('Back').click();
  await captureLink(phone, 'Gutter quote', 'revoked');
  await phone.getButton('Back').click();
  await captureLink(phone, 'For the adjuster', 'active');
  await phone.page.getByRole('switch', { name: 'Password' }).click();
  await captureState(phone, 'password-menu');
  await phone.getButton('Close').click();
  await phone.page.getByRole('switch', { name: 'Expires' }).click();
  await captureState(phone, 'calendar');
  await phone.page.getByRole('radio', { name: '1 day' }).click();
  await phone.getButton('Revoke link').click();
  await captureState(phone, 'revoke-confirmation');
  await phone.getButton('Cancel').click();
  await phone.setConnectionType('none');
  await captureState(phone, 'active-offline');

  const viewerPhone = await openPhone({ account: team.viewer });
  await openLinksTab(viewerPhone, project);
  await captureLink(viewerPhone, 'For the adjuster', 'viewer');
});

test('link of a former teammate', async ({ team, openPhone }) => {
  const { project } = await createRoofProject(team.member);
  await createLink(team.member, { projectId: project.id, label: 'For the owner' });
  await team.admin.api.delete(`/members/${team.member.id}`);
  const phone = await openPhone({ account: team.admin });
  await openLinksTab(phone, project);
  await captureLink(phone, 'For the owner', 'frozen');
});

test('links that do not load', async ({ team, openPhone }) => {
  const { project } = await createRoofProject(team.member);
  const phone = await openPhone({ account: team.member });
  await phone.failRequests('/links');
  await openLinksTab(phone, project);
  await phone.getButton('Try again').waitFor();
  await captureState(phone, 'tab-error');

  await phone.stallRequests('/links');
  await phone.getButton('Try again').click();
  await captureState(phone, 'tab-loading');
  await phone.setConnectionType('none');
  await captureState(phone, 'tab-offline');
});

test.describe('database fault', () => {
  test.use({ expectedErrorPattern: /failDatabaseReads/ });

  test('link editors that do not load', async ({ team, openPhone }) => {
    const project = await createProject(team.member);
    const link = await createLink(team.member, { projectId: project.id, label: 'For the owner' });
    const phone = await openPhone({ account: team.member });
    await openLinksTab(phone, project);

    await phone.stallRequests(`/links/${link.id}`);
    await phone.getText('For the owner').click();
    await captureState(phone, 'saved-loading');
    await phone.getButton('Back').click();

    await phone.stallDatabaseReads('FROM captures');
    await phone.getButton('New link').click();
    await captureState(phone, 'new-loading');
    await phone.failDatabaseReads('FROM captures');
    await phone.getButton('Try again').waitFor();
    await captureState(phone, 'new-database-error');
  });
});
