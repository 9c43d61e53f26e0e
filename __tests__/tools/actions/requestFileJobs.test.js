import { saveAttachment } from '../../../tools/actions/editAttachments';
import { updateCapture } from '../../../tools/actions/editCaptures';
import { requestExport, requestReport } from '../../../tools/actions/requestFileJobs';
import { saveVoiceCaption } from '../../../tools/actions/saveVoiceCaption';
import { createReportFixture } from '../../support/createReportFixture';
import { answerMatching, buildErrorResponse, isFileUpload } from '../../support/interceptors';
import { writePickedDocument } from '../../support/pickedFiles';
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

describe('with unsent files', () => {
  const savePermit = async () =>
    saveAttachment(phone.session, { projectId, file: await writePickedDocument(phone) });

  const recordCaption = async () => {
    const uri = await phone.controls.writePickerFile({ content: 'audio', extension: 'm4a' });
    return saveVoiceCaption(phone.session, { captureId, uri, language: 'en', durationS: 2 });
  };

  beforeEach(() => {
    phone.interceptRequests(
      answerMatching(isFileUpload, () => buildErrorResponse(503, 'service_unavailable')),
    );
  });

  it('names a project file', async () => {
    const id = await savePermit();

    const { excludedFiles } = await requestExport(phone.session, { projectId });

    expect(excludedFiles).toEqual([{ id, kind: 'attachment', name: 'Permit.pdf' }]);
  });

  it('names a voice caption', async () => {
    const id = await recordCaption();

    const { excludedFiles } = await requestExport(phone.session, { projectId });

    expect(excludedFiles).toEqual([{ id, kind: 'voiceCaption', name: '' }]);
  });

  it('does not name the voice caption of a team-only photo', async () => {
    await updateCapture(phone.session, { captureId, fields: { isInternal: true } });
    await recordCaption();

    const { excludedFiles } = await requestExport(phone.session, { projectId });

    expect(excludedFiles).toEqual([]);
  });
});

it("sends the phone's region", async () => {
  phone.controls.setLocale('es-MX');

  await requestOnePhotoReport();

  const { body } = phone.requests.find(({ path }) => path === '/reports');
  expect(JSON.parse(body).region).toBe('MX');
});
