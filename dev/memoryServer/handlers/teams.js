import { randomUUID } from 'node:crypto';

import { createTeamStore } from '../createTeamStore';
import { buildFileResponse, receiveFile } from '../files';
import { buildCreatedResponse, buildPage } from '../responses';
import { addMembership } from '../users';

export const createTeam = ({ state, user, body: { id = randomUUID(), name } }) => {
  if (state.teams.has(id)) {
    return state.teams.get(id).getEntity('team', id);
  }
  const team = createTeamStore(id);
  state.teams.set(id, team);
  addMembership(team, user, 'admin');
  const fields = { id, name, ownerId: user.id, logoId: null, phone: '', licenceNumber: '' };
  return buildCreatedResponse(team.saveEntity('team', fields));
};

export const getTeam = ({ team }) => team.getEntity('team', team.id);

export const updateTeam = ({ team, body }) => team.updateEntity('team', team.id, body);

export const uploadTeamLogo = (context) => {
  const { id: logoId } = receiveFile(context, { id: randomUUID() });
  return context.team.updateEntity('team', context.team.id, { logoId });
};

export const downloadTeamLogo = ({ team }) =>
  buildFileResponse(team, getTeam({ team }).logoId, 'image/png');

export const deleteTeamLogo = ({ team }) => team.updateEntity('team', team.id, { logoId: null });

export const listMembers = ({ team }) => buildPage(team.listEntities('membership'));

export const updateMember = ({ team, params, body }) =>
  team.updateEntity('membership', params.userId, body);

export const removeMember = ({ team, params }) => team.deleteEntity('membership', params.userId);
