import { fetchCurrentUser } from '../api/me';
import { listHeldTeamIds } from '../database/syncScopes';
import { removeTeamData } from '../sync/removeTeamData';
import { saveProfile } from './savedAccount';

const isMember = (user, teamId) =>
  user.memberships.some((membership) => membership.teamId === teamId);

/** Returns the account store's fields for user, in preferredTeamId or else the first team. */
export const buildProfileState = (account, user, preferredTeamId) => {
  const firstTeamId = user.memberships[0]?.teamId ?? null;
  const teamId = isMember(user, preferredTeamId) ? preferredTeamId : firstTeamId;
  // A session is the account bound to one team. Screens depend on its identity.
  const session =
    account.teamId === teamId
      ? account
      : { ...account, teamId, client: account.createClient(teamId) };
  return { user, teamId, session };
};

/** Stores a user that the server returned, optionally switching to one of that user's teams. */
export const setAccountUser = async ({ services, stores }, user, preferredTeamId) => {
  const { session, teamId } = stores.account.getState();
  if (session?.userId !== user.id) return;
  stores.account.setState(buildProfileState(session, user, preferredTeamId ?? teamId));
  await saveProfile(services, stores.account.getState());
};

export const switchTeam = (runtime, teamId) =>
  setAccountUser(runtime, runtime.stores.account.getState().user, teamId);

/** Fetches the user's name, teams and roles, and removes former teams from the phone. */
export const refreshAccount = async (runtime, { teamId: preferredTeamId } = {}) => {
  const { session } = runtime.stores.account.getState();
  // Listed before the request, so that a team joined meanwhile isn't taken for a former one.
  const heldTeamIds = await listHeldTeamIds(session.database);
  const user = await fetchCurrentUser(session.createClient());
  await setAccountUser(runtime, user, preferredTeamId);
  for (const teamId of heldTeamIds) {
    if (!isMember(user, teamId)) await removeTeamData(session, { teamId, epoch: user.epoch });
  }
};
