import { closeAccount } from '../../../tools/actions/closeAccount';
import { completeSignIn } from '../../../tools/actions/openAccount';
import { saveCapture } from '../../../tools/actions/saveCapture';
import { getCapture, listCaptures } from '../../../tools/database/captures';
import { getProject } from '../../../tools/database/projects';
import { listUploadsInState } from '../../../tools/database/uploads';
import { startMemberPhone } from '../../support/startMemberPhone';

let team, phone, projectId;

beforeEach(async () => {
  ({ team, phone, projectId } = await startMemberPhone());
  phone.controls.setConnectionType('none');
});

const crashApp = () => Promise.reject(new Error('App terminated'));

const startFailingSave = (createFile, session = phone.session) =>
  expect(saveCapture(session, { projectId, createFile })).rejects.toThrow('App terminated');

it('records the time of the shot with the site’s UTC offset', async () => {
  phone.controls.setNowMs(Date.parse('2027-01-08T15:12:00Z'));
  phone.controls.setUtcOffsetMinutes(-360);

  const captureId = await phone.takePhoto({ projectId });

  const capture = await phone.runQuery(getCapture, { captureId });
  expect(capture.takenAt).toBe('2027-01-08T09:12:00.000-06:00');
});

it('saves ten overlapping shots', async () => {
  await Promise.all(Array.from({ length: 10 }, () => phone.takePhoto({ projectId })));

  expect(await phone.runQuery(listCaptures, { projectId })).toHaveLength(10);
});

it('counts an unsent capture in its project', async () => {
  await phone.takePhoto({ projectId });

  expect(await phone.runQuery(getProject, { projectId })).toMatchObject({ captureCount: 1 });
});

it('recovers a shot that was still in the camera’s cache', async () => {
  await startFailingSave(() =>
    phone.controls.writeCameraFile({ content: 'cached' }).then(crashApp),
  );

  await phone.restartApp();

  expect(await phone.runQuery(listCaptures, { projectId })).toMatchObject([{ sizeBytes: 6 }]);
});

it('recovers a shot whose file was moved before its row was completed', async () => {
  const { services } = phone.session;
  const files = { ...services.files, getSizeBytes: crashApp };
  const createFile = async () => ({
    uri: await phone.controls.writeCameraFile({ content: 'moved' }),
  });
  await startFailingSave(createFile, { ...phone.session, services: { ...services, files } });

  await phone.restartApp();

  expect(await phone.runQuery(listCaptures, { projectId })).toMatchObject([{ sizeBytes: 5 }]);
});

it('drops the row of a shot that never produced a file', async () => {
  await startFailingSave(crashApp);

  await phone.restartApp();

  expect(await phone.runQuery(listUploadsInState, { state: 'saving' })).toEqual([]);
});

it('does not recover a shot that another account left in the camera’s cache', async () => {
  await startFailingSave(crashApp);
  await closeAccount(phone.runtime);
  await completeSignIn(phone.runtime, team.admin);
  await startFailingSave(() => phone.controls.writeCameraFile().then(crashApp));
  await closeAccount(phone.runtime);

  await completeSignIn(phone.runtime, team.member);

  expect(await phone.runQuery(listCaptures, { projectId })).toEqual([]);
});
