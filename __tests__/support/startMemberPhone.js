import { createProject } from '../../dev/apiClient/projects';
import { createTestTeam } from './createTestTeam';
import { startPhone } from './startPhone';

/** Returns {server, team, projectId, phone}: a member's phone that has pulled one project. */
export const startMemberPhone = async () => {
  const { server, team } = await createTestTeam();
  const project = await createProject(team.admin);
  const phone = await startPhone({ account: team.member });
  return { server, team, projectId: project.id, phone };
};
