import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createCapture, uploadCapture } from '../../dev/apiClient/captures';
import { createExport } from '../../dev/apiClient/fileJobs';
import { createProject } from '../../dev/apiClient/projects';
import { seedTeam } from '../../dev/seed/seedTeam';
import { unpackZip } from '../support/documents';
import { test } from '../support/fixtures';
import { openProjectExports, overrideJobs } from '../support/reportSteps';
import { capturePage, captureState } from '../support/screenshots/capture';
import { LANGUAGE_TAGS } from '../support/variants';

const LONG_ADDRESS = '14800 North Frank Lloyd Wright Boulevard, Building C, Suite 2140, Scottsdale';
const PENDING_CAPTURES_SQL = 'NOT is_uploaded OR id IN';

const extractZip = async (zip, outputDirectory) => {
  for (const [archivePath, content] of unpackZip(zip)) {
    const outputPath = path.join(outputDirectory, archivePath);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, content);
  }
};

const openAllExports = async (phone) => {
  await phone.openTab('Account');
  await phone.getText('Exports').click();
};

test('one project', async ({ team, openPhone }) => {
  const project = await createProject(team.member);
  await uploadCapture(team.member, { projectId: project.id, scene: 'kitchen', isInternal: true });
  await uploadCapture(team.member, { projectId: project.id });
  await createCapture(team.member, { projectId: project.id });
  const phone = await openPhone({ account: team.viewer });
  await openProjectExports(phone, project);
  await phone.getText('1 will be left out').waitFor();
  await captureState(phone, 'empty');
  await phone.getButton('Create ZIP').click();
  await phone.getButton('Download').waitFor();
  await captureState(phone, 'ready');
  await phone.stallRequests('/exports/');
  await phone.getButton('Download').click();
  await captureState(phone, 'downloading');
  await phone.getButton('Cancel').click();
  await phone.getButton('Delete export').click();
  await captureState(phone, 'delete');
  await phone.getButton('Cancel').click();
  await phone.setConnectionType('none');
  await captureState(phone, 'ready-offline');
});

test('all projects', async ({ team, openPhone }) => {
  const project = await createProject(team.member);
  await createExport(team.member, { projectId: project.id });
  await createExport(team.member, { withInternal: true });
  const phone = await openPhone({ account: team.member });
  await phone.failRequests('/exports');
  await openAllExports(phone);
  await phone.getButton('Try again').waitFor();
  await phone.getText('All projects').waitFor();
  await captureState(phone, 'error');
  await phone.stallRequests('/exports');
  await phone.getButton('Try again').click();
  await captureState(phone, 'loading');
  await phone.setConnectionType('none');
  await captureState(phone, 'offline');
  await phone.restoreRequests();
  await overrideJobs(phone, [
    { state: 'running', progress: 0.62 },
    { state: 'failed', failureReason: 'interrupted' },
  ]);
  await phone.setConnectionType('wifi');
  await phone.getText('Packing files').waitFor();
  await captureState(phone, 'unfinished');
  await phone.restoreRequests();
});

test('unreadable phone database', async ({ team, openPhone }) => {
  const phone = await openPhone({ account: team.member });
  await phone.stallDatabaseReads(PENDING_CAPTURES_SQL);
  await openAllExports(phone);
  await phone.getText(phone.t('exports.empty.message')).waitFor();
  await captureState(phone, 'options-loading');
  await phone.failDatabaseReads(PENDING_CAPTURES_SQL);
  await phone.getButton('Try again').waitFor();
  await captureState(phone, 'options-error');
});

test('outdated and incomplete', async ({ team, openPhone }) => {
  const project = await createProject(team.member, { address: LONG_ADDRESS });
  const pendingFiles = ['attachment', 'voiceCaption'].map((kind) => ({ id: randomUUID(), kind }));
  await createExport(team.member, { projectId: project.id, pendingFiles });
  const phone = await openPhone({ account: team.member });
  await overrideJobs(phone, [{ hasWithdrawnContent: true, url: null, missingFileCount: 2 }]);
  await openAllExports(phone);
  await phone.getButton('Download').waitFor();
  await phone.getText('All projects').waitFor();
  await captureState(phone, 'outdated-long-text');
  await phone.restoreRequests();
});

test('pages', async ({ team, openBrowser }, testInfo) => {
  const { projects } = await seedTeam(team);
  await createCapture(team.member, { projectId: projects.roof.id });

  for (const language of Object.keys(LANGUAGE_TAGS)) {
    const exportJob = await createExport(team.member, { language });
    const zip = await team.member.api.downloadFile(`/exports/${exportJob.id}/file`);
    await extractZip(zip, testInfo.outputPath(language));

    const page = await openBrowser({ language });
    await page.goto(pathToFileURL(testInfo.outputPath(language, 'index.html')).href);
    await capturePage(page, 'team-index');
    await page.getByRole('link', { name: projects.roof.address }).click();
    await capturePage(page, 'project-index');
    await page.getByRole('figure').nth(2).scrollIntoViewIfNeeded();
    await capturePage(page, 'project-photos');
    await team.member.api.delete(`/exports/${exportJob.id}`);
    await page.goto(exportJob.url);
    await capturePage(page, 'link-unavailable');
  }
});
