import { getEntity, listEntities } from './entities';

export const getTeam = (database, { teamId }) =>
  getEntity(database, { teamId, entityType: 'team', id: teamId });

export const listMembers = async (database, { teamId }) => {
  const members = await listEntities(database, { teamId, entityType: 'membership' });
  return members.sort((first, second) => first.displayName.localeCompare(second.displayName));
};
