import { HttpError } from './responses';

export const getPublicName = (user) => user.displayName || user.email.split('@')[0];

export const listTeamsOfUser = (state, user) =>
  [...state.teams.values()].filter((team) => team.findEntity('membership', user.id));

export const serializeUser = (state, { password, ...user }) => ({
  ...user,
  epoch: state.epoch,
  hasPassword: Boolean(password),
  memberships: listTeamsOfUser(state, user).map((team) => ({
    teamId: team.id,
    teamName: team.getEntity('team', team.id).name,
    role: team.getEntity('membership', user.id).role,
  })),
});

/** One random token serves a sign-in as both its access token and its refresh token. */
export const getUserByToken = (state, token) => {
  const user = state.users.get(state.userIdsByToken.get(token));
  if (!user) {
    throw new HttpError(401, 'not_authenticated', 'The token is missing or unknown');
  }
  return user;
};

export const getTeamOfUser = (state, user, teamId) => {
  const team = listTeamsOfUser(state, user).find(({ id }) => id === teamId);
  if (!team) {
    throw new HttpError(404, 'not_a_member', `User ${user.id} is not in team ${teamId}`);
  }
  return team;
};

export const addMembership = (team, user, role) =>
  team.saveEntity('membership', {
    id: user.id,
    userId: user.id,
    teamId: team.id,
    displayName: getPublicName(user),
    email: user.email,
    role,
    joinedAt: new Date().toISOString(),
    unsentCaptures: [],
  });
