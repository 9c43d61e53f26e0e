import { randomUUID } from 'node:crypto';

import { uploadCapture } from '../../dev/apiClient/captures';
import { createExport, createReport } from '../../dev/apiClient/fileJobs';
import { expect, test } from '../support/contractFixtures';
import { readPdfPages } from '../support/documents';

const createOnePhotoReport = async (account, project, fields) => {
  const capture = await uploadCapture(account, { projectId: project.id });
  return createReport(account, { captures: [capture], ...fields });
};

test('a report lists pendingCaptures as excluded', async ({ team: { member }, project }) => {
  const pendingCaptures = [{ id: randomUUID(), takenAt: '2027-01-08T09:40:00-06:00' }];

  const report = await createOnePhotoReport(member, project, { pendingCaptures });

  expect(report.excludedCaptures).toEqual(pendingCaptures);
});

test('a ready report has a PDF of pageCount pages', async ({ team: { member }, project }) => {
  const report = await createOnePhotoReport(member, project);

  const content = await member.api.downloadFile(`/reports/${report.id}/file`);

  expect(await readPdfPages(content)).toHaveLength(report.pageCount);
});

test('a deleted report leaves the list', async ({ team: { member }, project }) => {
  const report = await createOnePhotoReport(member, project);

  await member.api.delete(`/reports/${report.id}`);

  expect((await member.api.get(`/reports?projectId=${project.id}`)).results).toEqual([]);
});

test('a ready export has a file of sizeBytes', async ({ team: { viewer }, project }) => {
  const exportJob = await createExport(viewer, { projectId: project.id });

  const content = await viewer.api.downloadFile(`/exports/${exportJob.id}/file`);

  expect(content).toHaveLength(exportJob.sizeBytes);
});

test("a project's list omits an export of all projects", async ({ team: { viewer }, project }) => {
  await createExport(viewer);

  const page = await viewer.api.get(`/exports?projectId=${project.id}`);

  expect(page.results).toEqual([]);
});
