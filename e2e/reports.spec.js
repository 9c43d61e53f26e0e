import { randomUUID } from 'node:crypto';

import { uploadCapture } from '../dev/apiClient/captures';
import { createReport } from '../dev/apiClient/fileJobs';
import { createProject } from '../dev/apiClient/projects';
import {
  getProjectChip,
  getQueueBadge,
  recordVoiceCaption,
  takeQueuedPhotos,
  waitForUploadedCaptures,
} from './support/cameraSteps';
import { readPdfPages, receiveSharedFile } from './support/documents';
import { dragHandle } from './support/dragHandle';
import { expect, test } from './support/fixtures';
import { openReportBuilder, openReportsTab, uploadLogo } from './support/reportSteps';

const createProjectWithPhotos = async (account, captions) => {
  const project = await createProject(account);
  const captures = [];
  for (const caption of captions) {
    captures.push(await uploadCapture(account, { projectId: project.id, caption }));
  }
  return { project, captures };
};

const createPdf = async (phone) => {
  await phone.getButton('Create PDF').click();
  const [cover, ...pages] = await readPdfPages(await receiveSharedFile(phone, 'Share PDF'));
  return {
    cover,
    text: pages.map((page) => page.text).join(' '),
    photoCount: pages.reduce((count, page) => count + page.photoCount, 0),
  };
};

test('acceptance check 9: a report holds 4 photos and the logo, and lists the pending one', async ({
  team,
  openPhone,
}) => {
  await uploadLogo(team.admin);
  const { project } = await createProjectWithPhotos(team.member, ['A', 'B', 'C', 'D']);
  const phone = await openPhone({ account: team.member, connection: 'cellular' });
  await getProjectChip(phone).waitFor();
  await takeQueuedPhotos(phone, 1);
  await openReportBuilder(phone, project);
  await expect(phone.getText('1 photo left out: not uploaded yet')).toBeVisible();

  const pdf = await createPdf(phone);

  expect(pdf.photoCount).toBe(4);
  expect(pdf.cover.logoCount).toBe(1);
  expect(pdf.cover.text).toContain('1 photo is excluded because it had not been uploaded');
  await expect(phone.getText('1 photo left out: not uploaded yet')).toBeVisible();
});

test('40 photos shot offline in four areas become a sectioned PDF in four taps', async ({
  team,
  openPhone,
}) => {
  test.slow();
  const areas = ['Roof', 'Attic', 'Kitchen', 'Basement'];
  const project = await createProject(team.member);
  const phone = await openPhone({ account: team.member });
  await getProjectChip(phone).waitFor();
  await phone.setConnectionType('none');
  let queuedCount = 0;
  for (const area of areas) {
    await phone.page.getByRole('button', { name: /^Area/ }).click();
    await phone.page.getByRole('dialog').getByText(area, { exact: true }).click();
    for (let shotCount = 1; shotCount <= 10; shotCount += 1) {
      await phone.getButton('Take photo').click();
      queuedCount += 1;
      await expect(getQueueBadge(phone, queuedCount)).toBeVisible();
    }
    await recordVoiceCaption(phone);
    queuedCount += 1;
  }
  await phone.setConnectionType('wifi');
  await expect(async () => {
    const captures = await waitForUploadedCaptures(team.member, {
      projectId: project.id,
      count: 40,
    });
    expect(captures.filter(({ caption }) => caption)).toHaveLength(areas.length);
  }).toPass();
  await phone.openTab('Projects');
  await phone.getText(project.address).click();

  await phone.openTab('Reports');
  await phone.getButton('New report').click();
  const pdf = await createPdf(phone);

  expect(pdf.photoCount).toBe(40);
  expect(pdf.cover.text).toMatch(
    /Roof Photos 1–10.*Attic Photos 11–20.*Kitchen Photos 21–30.*Basement Photos 31–40/,
  );
  expect(pdf.text).toMatch(/Photo 30 water stain on ceiling/i);
});

test('a caption corrected in the builder is printed as typed', async ({ team, openPhone }) => {
  const caption = '<b Façade "A" & Ñ 👍';
  const { project } = await createProjectWithPhotos(team.member, ['water stayin']);
  const phone = await openPhone({ account: team.member });
  await openReportBuilder(phone, project);
  await phone.getButton('Caption of photo 1').click();
  await phone.getField('Caption').fill(caption);
  await phone.getButton('Save').click();

  const pdf = await createPdf(phone);

  expect(pdf.text).toContain(`Photo 1 ${caption}`);
});

test('a dragged photo is printed at its new position', async ({ team, openPhone }) => {
  const { project } = await createProjectWithPhotos(team.member, ['Ridge', 'Valley', 'Gutter']);
  const phone = await openPhone({ account: team.member });
  await openReportBuilder(phone, project);
  await phone.getButton('Choose and order').click();
  await dragHandle(phone, { from: 'Move photo 3', to: 'Move photo 1' });
  await expect(phone.getButton('Caption of photo 1')).toContainText('Gutter');
  await phone.getButton('Done').click();

  const pdf = await createPdf(phone);

  expect(pdf.text).toMatch(/Photo 1 Gutter.*Photo 2 Ridge.*Photo 3 Valley/);
});

test('a viewer opens a report in the browser', async ({ team, openPhone, request }) => {
  const { project, captures } = await createProjectWithPhotos(team.member, ['Ridge']);
  const report = await createReport(team.member, { captures });
  const phone = await openPhone({ account: team.viewer });
  await openReportsTab(phone, project);
  await phone.getText(report.title).click();

  await phone.getButton('Open PDF').click();

  await expect.poll(phone.getSharedItems).toHaveLength(1);
  const [{ url }] = await phone.getSharedItems();
  const [cover] = await readPdfPages(await (await request.get(url)).body());
  expect(cover.text).toContain(report.title);
});

test('a claim-ready report has the claim, summary, stamp and checklist', async ({
  team,
  openPhone,
}) => {
  const { admin, member } = team;
  await admin.api.patch('/team', { phone: '555-0142', licenceNumber: 'GC-48' });
  const claim = { customerName: 'Joan Hartley', claimNumber: 'CLM-20', lossDate: '2026-12-27' };
  const project = await createProject(member, claim);
  await uploadCapture(member, { projectId: project.id, takenAt: '2027-01-04T09:12:00-06:00' });
  const items = [{ id: randomUUID(), title: 'Tarp secured', type: 'check', order: 0 }];
  await member.api.post('/checklists', {
    id: randomUUID(),
    projectId: project.id,
    name: 'Dry-in',
    items,
  });
  const phone = await openPhone({ account: member });
  await openReportBuilder(phone, project);
  await phone.page.getByRole('switch', { name: 'Checklist results' }).click();
  await phone.page.getByRole('switch', { name: 'Time and location stamp' }).click();
  await phone.getField('Summary').fill('Hail on two slopes.');

  const pdf = await createPdf(phone);

  expect(pdf.cover.text).toMatch(
    /555-0142 · License GC-48.*Joan Hartley.*CLM-20.*December 27, 2026.*Hail on two slopes/,
  );
  expect(pdf.text).toMatch(/9:12 AM UTC-06:00.*Checklist: Dry-in.*Tarp secured/);
});

test('a team-only photo stays out of a report', async ({ team, openPhone }) => {
  const { project } = await createProjectWithPhotos(team.member, ['Ridge']);
  await uploadCapture(team.member, { projectId: project.id, isInternal: true });
  const phone = await openPhone({ account: team.member });
  await openReportBuilder(phone, project);

  const pdf = await createPdf(phone);

  expect(pdf.photoCount).toBe(1);
  await expect(phone.getText('1 photo left out: team only')).toBeVisible();
});
