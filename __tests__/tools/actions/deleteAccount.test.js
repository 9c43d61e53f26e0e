import { deleteAccount } from '../../../tools/actions/deleteAccount';
import { listUnsentUploads } from '../../../tools/database/uploadQueue';
import {
  answerMatching,
  buildErrorResponse,
  dropConnection,
  loseReply,
} from '../../support/interceptors';
import { hasFile } from '../../support/phoneFiles';
import { startMemberPhone } from '../../support/startMemberPhone';

const isDeletion = ({ method, path }) => method === 'DELETE' && path.startsWith('/me');

const startPhoneWithUnsentPhoto = async () => {
  const { phone, projectId } = await startMemberPhone();
  phone.controls.setConnectionType('cellular');
  await phone.takePhoto({ projectId });
  const [{ path }] = await phone.runQuery(listUnsentUploads);
  const hasPhotoFile = () => hasFile(phone, path);
  return { phone, hasPhotoFile };
};

it('sends no request while an unsent file has not been discarded', async () => {
  const { phone } = await startPhoneWithUnsentPhoto();

  await expect(deleteAccount(phone.runtime, {})).rejects.toMatchObject({ code: 'unsent_uploads' });

  expect(phone.requests.filter(isDeletion)).toEqual([]);
});

it('erases the files that the user agreed to discard', async () => {
  const { phone, hasPhotoFile } = await startPhoneWithUnsentPhoto();

  await deleteAccount(phone.runtime, { discardCount: 1 });

  expect(hasPhotoFile()).toBe(false);
});

it.each([
  ['last_admin', () => buildErrorResponse(409, 'last_admin')],
  ['unreachable', dropConnection],
])('keeps the files when the request fails with %s', async (code, buildResponse) => {
  const { phone, hasPhotoFile } = await startPhoneWithUnsentPhoto();
  phone.interceptRequests(answerMatching(isDeletion, buildResponse));

  await expect(deleteAccount(phone.runtime, { discardCount: 1 })).rejects.toMatchObject({ code });

  expect(hasPhotoFile()).toBe(true);
});

it('erases the files when the reply is lost', async () => {
  const { phone, hasPhotoFile } = await startPhoneWithUnsentPhoto();
  phone.interceptRequests(answerMatching(isDeletion, loseReply));

  await deleteAccount(phone.runtime, { discardCount: 1 });

  expect(hasPhotoFile()).toBe(false);
});

describe('when a pull ends the session before the reply', () => {
  let phone, hasPhotoFile;

  const pullBeforeReplying = async (_request, forwardRequest) => {
    const { sync } = phone.session;
    const response = await forwardRequest();
    await sync.pullChanges();
    return response;
  };

  beforeEach(async () => {
    ({ phone, hasPhotoFile } = await startPhoneWithUnsentPhoto());
    phone.interceptRequests(answerMatching(isDeletion, pullBeforeReplying));
    await deleteAccount(phone.runtime, { discardCount: 1 });
  });

  it('erases the files', () => {
    expect(hasPhotoFile()).toBe(false);
  });

  it('does not keep the email address', () => {
    expect(phone.runtime.stores.account.getState().expiredEmail).toBeNull();
  });
});
