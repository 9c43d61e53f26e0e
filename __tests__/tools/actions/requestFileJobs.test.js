import { updateCapture } from '../../../tools/actions/editCaptures';
import { requestExport, requestReport } from '../../../tools/actions/requestFileJobs';
import { createReportFixture } from '../../support/createReportFixture';
import { answerMatching, buildErrorResponse } from '../../support/interceptors';
import { startPhone } from '../../support/startPhone';

let phone;
let projectId;
let captureId;

beforeEach(async () => {
  const fixture = await createReportFixture();
  phone = await startPhone({ account: fixture.team.member });
  projectId = fixture.projectId;
  captureId = fixture.captures[0].id;
});

const requestOnePhotoReport = () =>
  requestReport(phone.session, { projectId, title: 'Roof', captureIds: [captureId] });

const markTeamOnlyWhileEditsFail = async () => {
  phone.interceptRequests(
    answerMatching(
      ({ method }) => method === 'PATCH',
      () => buildErrorResponse(503, 'service_unavailable'),
    ),
  );
  await updateCapture(phone.session, { captureId, fields: { isInternal: true } });
  await phone.session.sync.flushOutbox();
};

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

it('requests no report while an edit of one of its photos is unsent', async () => {
  await markTeamOnlyWhileEditsFail();

  await expect(requestOnePhotoReport()).rejects.toMatchObject({ code: 'edits_not_sent' });
});

it('requests no export while an edit of a photo is unsent', async () => {
  await markTeamOnlyWhileEditsFail();

  await expect(requestExport(phone.session, {})).rejects.toMatchObject({ code: 'edits_not_sent' });
});

it('sends an edit that is in back-off without waiting for its retry time', async () => {
  await markTeamOnlyWhileEditsFail();
  phone.stopIntercepting();

  await expect(requestExport(phone.session, {})).resolves.toMatchObject({ scope: 'all' });
});
