import { getPublicName, listTeamsOfUser, serializeUser } from '../users';

export const getMe = ({ state, user }) => serializeUser(state, user);

export const updateMe = ({ state, user, body }) => {
  Object.assign(user, body);
  for (const team of listTeamsOfUser(state, user)) {
    team.updateEntity('membership', user.id, { displayName: getPublicName(user) });
  }
  return serializeUser(state, user);
};

export const deleteMe = ({ state, user }) => {
  listTeamsOfUser(state, user).forEach((team) => team.deleteEntity('membership', user.id));
  state.users.delete(user.id);
};

export const setPassword = ({ user, body }) => {
  user.password = body.password;
};

export const reportUnsentCaptures = ({ team, user, body }) =>
  team.updateEntity('membership', user.id, { unsentCaptures: body.projects });
