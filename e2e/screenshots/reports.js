import { createCapture, uploadCapture } from '../../dev/apiClient/captures';
import { createReport } from '../../dev/apiClient/fileJobs';
import { createProject } from '../../dev/apiClient/projects';
import { seedTeam } from '../../dev/seed/seedTeam';
import { getProjectChip, takeQueuedPhotos } from '../support/cameraSteps';
import { renderPdfPages } from '../support/documents';
import { test } from '../support/fixtures';
import { openReportsTab, overrideJobs, uploadLogo } from '../support/reportSteps';
import { captureImage, captureState } from '../support/screenshots/capture';

const LONG_TITLE = 'Supplemental hail and wind damage assessment of the north and west slopes';
const LONG_CAPTION = 'The decking along the eave is soft and reads above 28% moisture. '.repeat(12);
const CAPTURE_LIST_SQL = 'captures.id DESC LIMIT ?';
const PDF_LAYOUTS = [
  { perPage: 1, language: 'es' },
  { perPage: 2, language: 'en' },
  { perPage: 4, language: 'fr', withSections: false },
];

test('builder', async ({ team, openPhone }) => {
  const { projects } = await seedTeam(team);
  const projectId = projects.roof.id;
  await uploadLogo(team.admin);
  const settings = { lastProjectId: projectId };
  const phone = await openPhone({ account: team.member, connection: 'cellular', settings });
  await getProjectChip(phone).waitFor();
  await takeQueuedPhotos(phone, 1);
  await openReportsTab(phone, projects.roof);
  await phone.getText('Completion report').waitFor();
  await phone.page
    .getByRole('button', { name: /^Completion report/ })
    .locator('img')
    .waitFor();
  await captureState(phone, 'tab');
  await phone.getButton('Options for Completion report').click();
  await captureState(phone, 'tab-menu');
  await phone.getButton('Close').click();

  await phone.getButton('New report').click();
  await phone.getButton('See').waitFor();
  await captureState(phone, 'builder');
  await phone.getField('Summary').fill('Hail and wind removed shingles from the north slope.');
  await phone.getText(phone.t('reports.fields.summaryHint')).scrollIntoViewIfNeeded();
  await captureState(phone, 'builder-options');
  await phone.getButton('Choose and order').click();
  await captureState(phone, 'order');
  await phone.getButton('Move photo 3').click();
  await captureState(phone, 'order-menu');
  await phone.getButton('Move up').click();
  await phone.getButton('Caption of photo 1').click();
  await captureState(phone, 'caption');
  await phone.getButton('Save').click();
  await phone.getButton('Done').click();

  await createCapture(team.admin, { projectId });
  const unsentCounts = [{ projectId, count: 12, since: new Date().toISOString() }];
  await team.admin.api.put('/me/unsent-captures', { deviceId: 'tablet', projects: unsentCounts });
  await phone.getText('2 photos left out: not uploaded yet').waitFor();
  await phone.getButton('See').click();
  await captureState(phone, 'excluded');
  await phone.getButton('Close').click();
  await phone.failRequests('/reports');
  await phone.getButton('Create PDF').click();
  await phone.page.getByRole('alert').waitFor();
  await captureState(phone, 'builder-error');
  await phone.restoreRequests();
  await phone.getButton('Create PDF').click();
  await phone.getButton('Share PDF').waitFor();
  await captureState(phone, 'ready');
  await phone.stallRequests('/reports/');
  await phone.getButton('Share PDF').click();
  await captureState(phone, 'downloading');
  await phone.getButton('Cancel').click();
  await phone.setConnectionType('none');
  await captureState(phone, 'ready-offline');
});

test('job states', async ({ team, openPhone }) => {
  const project = await createProject(team.member);
  const captures = [await uploadCapture(team.member, { projectId: project.id })];
  await createReport(team.member, { captures });
  await createReport(team.member, { captures, title: LONG_TITLE });
  const phone = await openPhone({ account: team.member });
  const failure = { state: 'failed', failureReason: 'storage_unavailable' };
  await overrideJobs(phone, [{ state: 'generating', progress: 0.45 }, failure]);
  await openReportsTab(phone, project);
  await phone.getText(LONG_TITLE).waitFor();
  await captureState(phone, 'tab-unfinished');
  await phone.getText(LONG_TITLE).click();
  await phone.getText(phone.t('reports.generatingHint')).waitFor();
  await captureState(phone, 'generating');
  await overrideJobs(phone, [failure]);
  await phone.getButton('Try again').waitFor();
  await captureState(phone, 'failed');
  await phone.getButton('Delete report').click();
  await captureState(phone, 'delete');
});

test('report that changes', async ({ team, openPhone }) => {
  const project = await createProject(team.member);
  const captures = [await uploadCapture(team.member, { projectId: project.id })];
  const report = await createReport(team.member, { captures });
  const phone = await openPhone({ account: team.member });
  await overrideJobs(phone, [{ hasWithdrawnContent: true }]);
  await openReportsTab(phone, project);
  await phone.getText(report.title).click();
  await phone.getButton('Share anyway').waitFor();
  await captureState(phone, 'outdated');

  await phone.setConnectionType('none');
  await phone.restoreRequests();
  await team.member.api.delete(`/reports/${report.id}`);
  await phone.setConnectionType('wifi');
  await phone.getText('This report was deleted.').waitFor();
  await captureState(phone, 'deleted');
});

test('slow report', async ({ team, openPhone }) => {
  const project = await createProject(team.member);
  const captures = [await uploadCapture(team.member, { projectId: project.id })];
  const report = await createReport(team.member, { captures });
  const phone = await openPhone({ account: team.member });
  await phone.failRequests('/reports/');
  await openReportsTab(phone, project);
  await phone.getText(report.title).click();
  await phone.getButton('Try again').waitFor();
  await captureState(phone, 'error');
  await phone.stallRequests('/reports/');
  await phone.getButton('Try again').click();
  await captureState(phone, 'loading');
});

test('photos that do not load', async ({ team, openPhone }) => {
  const project = await createProject(team.member);
  const phone = await openPhone({ account: team.member });
  await openReportsTab(phone, project);
  await phone.getText('No reports yet').waitFor();
  await phone.stallDatabaseReads(CAPTURE_LIST_SQL);
  await phone.getButton('New report').click();
  await phone.getField('Title').waitFor();
  await captureState(phone, 'builder-loading');
  await phone.failDatabaseReads(CAPTURE_LIST_SQL);
  await phone.getButton('Try again').waitFor();
  await captureState(phone, 'builder-database-error');
});

test('no reports', async ({ team, openPhone }) => {
  const project = await createProject(team.member);
  const phone = await openPhone({ account: team.member });
  await phone.failRequests('/reports');
  await openReportsTab(phone, project);
  await phone.getButton('Try again').waitFor();
  await captureState(phone, 'tab-error');
  await phone.setConnectionType('none');
  await captureState(phone, 'tab-offline');
  await phone.restoreRequests();
  await phone.setConnectionType('wifi');
  await phone.getText('No reports yet').waitFor();
  await captureState(phone, 'tab-empty');
  await phone.getButton('New report').click();
  await phone.setConnectionType('none');
  await captureState(phone, 'builder-empty-offline');
});

test('viewer', async ({ team, openPhone }) => {
  const project = await createProject(team.member);
  const phone = await openPhone({ account: team.viewer });
  await phone.stallRequests('/reports');
  await openReportsTab(phone, project);
  await captureState(phone, 'tab-loading');
  await phone.restoreRequests();
  await phone.restartApp();
  await openReportsTab(phone, project);
  await phone.getText('No reports yet').waitFor();
  await captureState(phone, 'tab-viewer');
});

test('pdf layouts', async ({ team }) => {
  const { captures } = await seedTeam(team);
  await uploadLogo(team.admin);
  await team.member.api.patch(`/captures/${captures.roof[1].id}`, { caption: LONG_CAPTION });
  await createCapture(team.member, { projectId: captures.roof[0].projectId });

  for (const layout of PDF_LAYOUTS) {
    const { language, perPage } = layout;
    const options = { ...layout, withStamp: true, withChecklists: true };
    const report = await createReport(team.member, { captures: captures.roof, ...options });
    const pdf = await team.member.api.downloadFile(`/reports/${report.id}/file`);
    const pages = await renderPdfPages(pdf);
    pages.forEach((png, index) =>
      captureImage(png, `${language}-${perPage}-per-page-${index + 1}`),
    );
  }
});
