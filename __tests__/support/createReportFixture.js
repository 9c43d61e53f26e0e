import { createProject } from '../../dev/apiClient/projects';
import { createTestTeam } from './createTestTeam';
import { uploadPhoto } from './uploadPhoto';

/** Returns a team whose one project has an uploaded photo for each entry of captureFields. */
export const createReportFixture = async (captureFields = [{}]) => {
  const { server, team } = await createTestTeam();
  const { id: projectId } = await createProject(team.member);
  const captures = [];
  for (const [index, fields] of captureFields.entries()) {
    const takenAt = new Date(Date.UTC(2027, 0, 4, 9, index)).toISOString();
    captures.push(await uploadPhoto(team.member, { projectId, takenAt, ...fields }));
  }
  return { server, team, projectId, captures, store: server.state.teams.get(team.id) };
};
