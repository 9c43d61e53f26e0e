import { requestCode } from '../../../dev/apiClient/accounts';
import { signInWithCode } from '../../../tools/actions/signIn';
import { signOut } from '../../../tools/actions/signOut';
import { startMemberPhone } from '../../support/startMemberPhone';

it('revokes the session on the server', async () => {
  const { phone, team } = await startMemberPhone();

  await signOut(phone.runtime);

  expect((await team.member.api.sendRequest('GET', '/me')).status).toBe(401);
});

it('signs out without a connection', async () => {
  const { phone } = await startMemberPhone();
  phone.controls.setConnectionType('none');

  await signOut(phone.runtime);

  expect(phone.runtime.stores.account.getState().status).toBe('signedOut');
});

it('keeps an unsent photo for the next sign-in', async () => {
  const { phone, projectId, server, team } = await startMemberPhone();
  const { email } = team.member;
  phone.controls.setConnectionType('none');
  const captureId = await phone.takePhoto({ projectId });
  await signOut(phone.runtime);
  phone.controls.setConnectionType('wifi');

  await signInWithCode(phone.runtime, { email, code: await requestCode(server, email) });
  await phone.finishSync();

  expect(await team.admin.api.get(`/captures/${captureId}`)).toMatchObject({
    uploadState: 'uploaded',
  });
});
