import { waitUntil } from '../../../dev/stack/waitUntil';
import { closeAccount } from '../../../tools/actions/closeAccount';
import { completeSignIn } from '../../../tools/actions/openAccount';
import { runBackgroundSync } from '../../../tools/actions/runBackgroundSync';
import { loadSavedAccount } from '../../../tools/actions/savedAccount';
import { countUnsentItems } from '../../../tools/database/uploadQueue';
import { answerMatching, buildErrorResponse, dropConnection } from '../../support/interceptors';
import { startMemberPhone } from '../../support/startMemberPhone';

const isRefresh = ({ path }) => path === '/auth/refresh';
const rejectToken = () => buildErrorResponse(401, 'not_authenticated');

let team, phone, projectId;

beforeEach(async () => {
  ({ team, phone, projectId } = await startMemberPhone());
});

const getStatus = () => phone.runtime.stores.account.getState().status;

it('opens the saved account with no network', async () => {
  phone.controls.setConnectionType('none');

  await phone.restartApp();

  expect(phone.session).toMatchObject({ userId: team.member.id, teamId: team.id });
});

it('does not sign out when secure storage is locked', async () => {
  phone.controls.setSecureStorageLocked(true);

  await phone.restartApp();

  expect(getStatus()).toBe('locked');
});

it('shares one refresh between concurrent 401s', async () => {
  const isBeforeRefresh = () => !phone.requests.some(isRefresh);
  phone.interceptRequests(answerMatching(isBeforeRefresh, rejectToken));

  await Promise.all([1, 2, 3].map(() => phone.session.client.get('/me')));

  expect(phone.requests.filter(isRefresh)).toHaveLength(1);
});

it('stays signed in when the refresh gets no answer', async () => {
  phone.interceptRequests((request) => (isRefresh(request) ? dropConnection() : rejectToken()));

  await phone.finishSync();

  expect(getStatus()).toBe('signedIn');
});

it('signs out when the server rejects the refresh', async () => {
  phone.interceptRequests(rejectToken);

  await phone.finishSync();

  expect(getStatus()).toBe('signedOut');
});

it('uploads the queue after signing in again from an expired session', async () => {
  phone.controls.setConnectionType('none');
  const captureId = await phone.takePhoto({ projectId });
  phone.interceptRequests(rejectToken);
  phone.controls.setConnectionType('wifi');
  await waitUntil(
    'the tokens are cleared',
    async () => !(await loadSavedAccount(phone.runtime.services)),
  );
  phone.stopIntercepting();

  await completeSignIn(phone.runtime, team.member);
  await phone.finishSync();

  expect(await team.admin.api.get(`/captures/${captureId}`)).toMatchObject({
    uploadState: 'uploaded',
  });
});

it('keeps one account’s queue from the next account', async () => {
  phone.controls.setConnectionType('none');
  await phone.takePhoto({ projectId });
  await closeAccount(phone.runtime);

  await completeSignIn(phone.runtime, team.admin);

  expect(await phone.runQuery(countUnsentItems)).toBe(0);
});

it('empties the queue in a background run', async () => {
  phone.controls.setConnectionType('none');
  await phone.takePhoto({ projectId });
  phone.controls.setForeground(false);
  phone.controls.setConnectionType('wifi');

  await runBackgroundSync(phone.runtime.services);

  expect(await phone.runQuery(countUnsentItems)).toBe(0);
});
