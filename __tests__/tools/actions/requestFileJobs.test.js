import { requestExport, requestReport } from '../../../tools/actions/requestFileJobs';
import { createReportFixture } from '../../support/createReportFixture';
import { startPhone } from '../../support/startPhone';

let phone, projectId, captureId;

beforeEach(async () => {
  const fixture = await createReportFixture();
  phone = await startPhone({ account: fixture.team.member });
  projectId = fixture.projectId;
  captureId = fixture.captures[0].id;
});

const requestOnePhotoReport = () =>
  requestReport(phone.session, { projectId, title: 'Roof', captureIds: [captureId] });

const takeQueuedPhoto = (fields) => {
  phone.controls.setConnectionType('cellular');
  return phone.takePhoto({ projectId, ...fields });
};

it('names the photos still on the phone', async () => {
  const pendingId = await takeQueuedPhoto();

  expect((await requestOnePhotoReport()).excludedCaptureIds).toEqual([pendingId]);
});

it('does not name a pending team-only photo', async () => {
  await takeQueuedPhoto({ isInternal: true });

  expect((await requestOnePhotoReport()).excludedCaptureIds).toEqual([]);
});

it('names a pending team-only photo in an export that asks for them', async () => {
  const pendingId = await takeQueuedPhoto({ isInternal: true });

  const exportJob = await requestExport(phone.session, { withInternal: true });

  expect(exportJob.excludedCaptureIds).toEqual([pendingId]);
});

it("sends the phone's region", async () => {
  phone.controls.setLocale('es-MX');

  await requestOnePhotoReport();

  const { body } = phone.requests.find(({ path }) => path === '/reports');
  expect(JSON.parse(body).region).toBe('MX');
});
