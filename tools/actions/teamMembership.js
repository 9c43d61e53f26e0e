import { postInviteAcceptance } from '../api/invites';
import { requestMemberRemoval } from '../api/members';
import { postTeam } from '../api/teams';
import { refreshAccount } from './updateAccount';

/** Creates a team and switches to it. */
export const createTeam = async (runtime, { id, name }) => {
  const { session } = runtime.stores.account.getState();
  const team = await postTeam(session.client, { id, name });
  await refreshAccount(runtime, { teamId: team.id });
};

/** Accepts an invite, switches to its team and returns the membership. */
export const joinTeam = async (runtime, { token }) => {
  const { session } = runtime.stores.account.getState();
  const membership = await postInviteAcceptance(session.client, { token });
  await refreshAccount(runtime, { teamId: membership.teamId });
  return membership;
};

/** Leaves the active team. Its data leaves the phone, except the unsent files. */
export const leaveTeam = async (runtime) => {
  const { session } = runtime.stores.account.getState();
  await session.sync.flushOutbox();
  await requestMemberRemoval(session.client, session.userId);
  await refreshAccount(runtime);
};
