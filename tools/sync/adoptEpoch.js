import { listCapturesChangedAfter } from '../database/captures';
import { listUnconfirmedUploads } from '../database/uploads';
import { dropTeamScopes } from './dropScopes';
import { enqueueEdits } from './enqueueEdits';
import { requeueProjectCreate, requeueUpload } from './requeueUpload';

/**
 * Every phone sends the team-only mark again, and none removes it. Only the author's phone sends the
 * other fields, so that teammates with older copies don't overwrite them.
 */
const requeueLostFields = async (transaction, session, capture) => {
  const { id: entityId, authorId, isInternal, projectId, caption, area, stage } = capture;
  const requeueFields = (payload) =>
    enqueueEdits(transaction, session, [{ operation: 'repeatCaptureUpdate', entityId, payload }]);

  if (isInternal) await requeueFields({ isInternal });
  if (authorId !== session.userId) return;
  await requeueProjectCreate(transaction, session, projectId);
  await requeueFields({ projectId, caption, area, stage });
};

/**
 * Queues what a server that was restored from a backup may have lost, and drops the pulled rows,
 * whose versions no longer hold. The backup ends at the page's epochStartVersion.
 */
export const adoptEpoch = async (transaction, session, { epoch, epochStartVersion: version }) => {
  const { services, teamId } = session;
  const changedCaptures = await listCapturesChangedAfter(transaction, { teamId, version });
  for (const upload of await listUnconfirmedUploads(transaction, { teamId, epoch })) {
    await requeueUpload(transaction, services, upload);
  }
  for (const capture of changedCaptures) await requeueLostFields(transaction, session, capture);
  await dropTeamScopes(transaction, { teamId });
};
