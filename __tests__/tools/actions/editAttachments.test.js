import { deleteAttachment, saveAttachment } from '../../../tools/actions/editAttachments';
import { listAttachments } from '../../../tools/database/attachments';
import { answerMatching, buildErrorResponse, isFileUpload } from '../../support/interceptors';
import { writePickedDocument } from '../../support/pickedFiles';
import { startMemberPhone } from '../../support/startMemberPhone';

let phone, projectId, team;

beforeEach(async () => {
  ({ phone, projectId, team } = await startMemberPhone());
  phone.controls.setConnectionType('none');
});

const addFile = async (fields) =>
  saveAttachment(phone.session, { projectId, file: await writePickedDocument(phone, fields) });

it('uploads a file that was added offline before a restart', async () => {
  const attachmentId = await addFile({ content: 'permit 27' });
  await phone.restartApp();

  await phone.syncOnWifi();

  const content = await team.viewer.api.downloadFile(`/attachments/${attachmentId}/file`);
  expect(content.toString()).toBe('permit 27');
});

it.each([
  ['empty_file', 0],
  ['too_large', 200_000_001],
])('rejects with %s for %d bytes', async (code, sizeBytes) => {
  await expect(addFile({ sizeBytes })).rejects.toMatchObject({ code });
});

it('sends no bytes of a file that was deleted while queued', async () => {
  await deleteAttachment(phone.session, { attachmentId: await addFile() });

  await phone.syncOnWifi();

  expect(phone.requests.filter(isFileUpload)).toEqual([]);
});

it('lists a file again when the server refuses its deletion', async () => {
  const attachmentId = await addFile();
  await deleteAttachment(phone.session, { attachmentId });
  const isDeletion = ({ method }) => method === 'DELETE';
  phone.interceptRequests(
    answerMatching(isDeletion, () => buildErrorResponse(403, 'permission_denied')),
  );

  await phone.syncOnWifi();

  expect(await phone.runQuery(listAttachments, { projectId })).toMatchObject([
    { id: attachmentId },
  ]);
});
