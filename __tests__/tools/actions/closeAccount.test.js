import { signUp } from '../../../dev/apiClient/accounts';
import { waitUntil } from '../../../dev/stack/waitUntil';
import { completeSignIn } from '../../../tools/actions/openAccount';
import { loadSavedAccount } from '../../../tools/actions/savedAccount';
import { listProjects } from '../../../tools/database/projects';
import { listUnsentUploads } from '../../../tools/database/uploadQueue';
import { getUpload } from '../../../tools/database/uploads';
import { getOfflineDirectory } from '../../../tools/domain/accountPaths';
import { hasFile, listFileNames } from '../../support/phoneFiles';
import { startMemberPhone } from '../../support/startMemberPhone';
import { uploadPhoto } from '../../support/uploadPhoto';

let server, team, phone, projectId;

beforeEach(async () => {
  ({ server, team, phone, projectId } = await startMemberPhone());
});

const takeAndSyncPhoto = async () => {
  const id = await phone.takePhoto({ projectId });
  await phone.finishSync();
  return phone.runQuery(getUpload, { id });
};

const downloadTeammateThumbnail = async () => {
  await uploadPhoto(team.admin, { projectId });
  await phone.finishSync();
  await phone.session.sync.downloadRenditions();
  return getOfflineDirectory(phone.session, team.id);
};

const waitForSignOut = () =>
  waitUntil('the phone signs out', async () => !(await loadSavedAccount(phone.runtime.services)));

const deleteAccountElsewhere = async () => {
  await team.member.api.delete('/me');
  await waitForSignOut();
};

const signUpAgainOffline = async () => {
  phone.controls.setConnectionType('none');
  await completeSignIn(phone.runtime, await signUp(server, team.member));
};

describe('after the account is deleted on another phone', () => {
  it('deletes the downloaded thumbnails', async () => {
    const offlineDirectory = await downloadTeammateThumbnail();

    await deleteAccountElsewhere();

    expect(listFileNames(phone, offlineDirectory)).toEqual([]);
  });

  it('deletes the pulled records', async () => {
    await deleteAccountElsewhere();

    await signUpAgainOffline();
    expect(await phone.runQuery(listProjects, { teamId: team.id })).toEqual([]);
  });

  it('deletes an original that the server holds', async () => {
    const { path } = await takeAndSyncPhoto();

    await deleteAccountElsewhere();

    expect(hasFile(phone, path)).toBe(false);
  });

  it('keeps an unsent original', async () => {
    phone.controls.setConnectionType('cellular');
    const { path } = await takeAndSyncPhoto();

    await deleteAccountElsewhere();

    expect(hasFile(phone, path)).toBe(true);
  });

  it('keeps an original that was acknowledged in an earlier epoch', async () => {
    const { path } = await takeAndSyncPhoto();
    server.state.epoch = 'restored';

    await deleteAccountElsewhere();

    expect(hasFile(phone, path)).toBe(true);
  });

  it('shows an unsent photo to a new account with the same email address', async () => {
    phone.controls.setConnectionType('cellular');
    const { id } = await takeAndSyncPhoto();
    await deleteAccountElsewhere();

    await signUpAgainOffline();

    expect(await phone.runQuery(listUnsentUploads)).toMatchObject([{ id }]);
  });
});

it('keeps the downloaded thumbnails when only the session was revoked', async () => {
  const offlineDirectory = await downloadTeammateThumbnail();
  await team.member.api.post('/auth/sign-out', { refreshToken: team.member.refreshToken });

  await phone.finishSync();
  await waitForSignOut();

  expect(listFileNames(phone, offlineDirectory)).toHaveLength(1);
});
