import { createLink as createServerLink } from '../../../dev/apiClient/links';
import { updateCapture } from '../../../tools/actions/editCaptures';
import { createLink, updateLink } from '../../../tools/actions/editLinks';
import { requestExport, requestReport } from '../../../tools/actions/requestFileJobs';
import { answerMatching, buildErrorResponse, isPatch } from '../../support/interceptors';
import { startMemberPhone } from '../../support/startMemberPhone';
import { uploadPhoto } from '../../support/uploadPhoto';

const isCaptureEdit = (request) => isPatch(request) && request.path.startsWith('/captures');

describe('while a team-only mark is in back-off', () => {
  let team, phone, projectId, captureIds, linkId;

  beforeEach(async () => {
    ({ team, phone, projectId } = await startMemberPhone());
    const { id: captureId } = await uploadPhoto(team.member, { projectId });
    captureIds = [captureId];
    ({ id: linkId } = await createServerLink(team.member, { projectId }));
    await phone.finishSync();
    phone.interceptRequests(
      answerMatching(isCaptureEdit, () => buildErrorResponse(503, 'service_unavailable')),
    );
    await updateCapture(phone.session, { captureId, fields: { isInternal: true } });
    await phone.finishSync();
  });

  it.each([
    ['a report', (session) => requestReport(session, { projectId, title: 'Roof', captureIds })],
    ['an export', (session) => requestExport(session, {})],
    ['a link to the project', (session) => createLink(session, { projectId, all: true })],
    ['a link to the photo', (session) => createLink(session, { projectId, captureIds })],
    [
      'a link’s new selection',
      (session) => updateLink(session, { linkId, fields: { captureIds } }),
    ],
  ])('refuses %s', async (_description, runAction) => {
    await expect(runAction(phone.session)).rejects.toMatchObject({ code: 'edits_not_sent' });
  });

  it('saves a link to another photo', async () => {
    const { id } = await uploadPhoto(team.member, { projectId });

    const link = await createLink(phone.session, { projectId, captureIds: [id] });

    expect(link.captureIds).toEqual([id]);
  });

  it('saves a link’s new password', async () => {
    const link = await updateLink(phone.session, { linkId, fields: { password: 'secret1' } });

    expect(link.hasPassword).toBe(true);
  });

  it('sends the mark without waiting for its retry time', async () => {
    phone.stopIntercepting();

    await expect(requestExport(phone.session, {})).resolves.toMatchObject({ scope: 'all' });
  });
});
