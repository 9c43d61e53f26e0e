import { uploadCapture } from '../../dev/apiClient/captures';
import { createProject } from '../../dev/apiClient/projects';
import { getCapture } from '../../tools/database/captures';
import { createTestTeam } from './createTestTeam';
import { renderScreen, startScreenPhone } from './renderScreen';

/** Starts the phone of `role`, whose team has one project with one photo by the member. */
export const startCapturePhone = async ({ role = 'member', ...captureFields } = {}) => {
  const { server, team } = await createTestTeam();
  const project = await createProject(team.admin, { lat: 41.88, lng: -87.63 });
  const uploadPhoto = (fields, author = team.member) =>
    uploadCapture(author, {
      projectId: project.id,
      content: Buffer.from('photo'),
      width: 3000,
      height: 4000,
      ...fields,
    });
  const capture = await uploadPhoto(captureFields);
  const phone = await startScreenPhone({ account: team[role] });

  return {
    team,
    project,
    capture,
    phone,
    addPhoto: async (fields, author) => {
      const photo = await uploadPhoto(fields, author);
      await phone.finishSync();
      return photo;
    },
    /** Puts the photo in a state that only the real server's workers would produce. */
    setServerFields: (fields) => {
      server.state.teams.get(team.id).updateEntity('capture', capture.id, fields);
      return phone.finishSync();
    },
    getLocalCapture: () => phone.runQuery(getCapture, { captureId: capture.id }),
    getServerCapture: async () => {
      await phone.finishSync();
      return team.viewer.api.get(`/captures/${capture.id}`);
    },
    openScreen: (name = 'Capture', params = {}) =>
      renderScreen(phone, name, { captureId: capture.id, projectId: project.id, ...params }),
  };
};
