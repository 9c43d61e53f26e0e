import { createProject } from '../../../dev/apiClient/projects';
import { deleteCaptures, updateCapture } from '../../../tools/actions/editCaptures';
import { listCaptures } from '../../../tools/database/captures';
import { listTeamEntries } from '../../../tools/database/outbox';
import { answerMatching, dropConnection } from '../../support/interceptors';
import { startMemberPhone } from '../../support/startMemberPhone';

const isEdit = ({ method }) => ['PATCH', 'DELETE'].includes(method);

let team, phone, captureId;

beforeEach(async () => {
  let projectId;
  ({ team, phone, projectId } = await startMemberPhone());
  captureId = await phone.takePhoto({ projectId });
  await phone.finishSync();
});

/** Loses the first reply, and answers the retry with it, as the server's idempotency record does. */
const replayFirstReply = () => {
  let firstReply;
  phone.interceptRequests(
    answerMatching(isEdit, async (request, forwardRequest) => {
      if (firstReply) return firstReply;
      firstReply = await forwardRequest();
      return dropConnection();
    }),
  );
};

const pullAndRetry = async () => {
  await phone.finishSync();
  phone.controls.advanceClock(30_000);
  await phone.finishSync();
};

it('shows a capture that a teammate restored before its deletion was confirmed', async () => {
  replayFirstReply();
  await deleteCaptures(phone.session, { captureIds: [captureId] });
  await phone.finishSync();

  await team.admin.api.post(`/captures/${captureId}/restore`);
  await pullAndRetry();

  expect(await phone.runQuery(listCaptures)).toHaveLength(1);
});

it('does not bring back a capture that has since moved to an unfollowed project', async () => {
  const { id: projectId } = await createProject(team.admin);
  replayFirstReply();
  await updateCapture(phone.session, { captureId, fields: { caption: 'Ridge cap' } });
  await phone.finishSync();

  await team.admin.api.patch(`/captures/${captureId}`, { projectId });
  await phone.finishSync();
  await team.admin.api.patch(`/projects/${projectId}`, { status: 'archived' });
  await pullAndRetry();

  expect(await phone.runQuery(listCaptures)).toEqual([]);
});

it('keeps a deletion that a captive portal answered with 204', async () => {
  phone.interceptRequests(answerMatching(isEdit, () => new Response(null, { status: 204 })));

  await deleteCaptures(phone.session, { captureIds: [captureId] });
  await phone.finishSync();

  expect(await phone.runQuery(listTeamEntries)).toMatchObject([{ operation: 'deleteCapture' }]);
});
