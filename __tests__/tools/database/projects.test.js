import { moveCaptures } from '../../../tools/actions/editCaptures';
import { createProject } from '../../../tools/actions/editProjects';
import { listProjects, listProjectsByDistance } from '../../../tools/database/projects';
import { startMemberPhone } from '../../support/startMemberPhone';
import { uploadPhoto } from '../../support/uploadPhoto';

let team, phone, projectId;

beforeEach(async () => {
  ({ team, phone, projectId } = await startMemberPhone());
  phone.controls.setConnectionType('none');
});

it.each(['facade', 'ÉGLISE  rue', 'clm 204', '3035550118', '555-0118'])(
  'finds a project by "%s"',
  async (search) => {
    const id = await createProject(phone.session, {
      name: 'Façade',
      address: '8 rue de l’Église',
      claimNumber: 'CLM-204817',
      customerPhone: '(303) 555-0118',
    });

    expect(await phone.runQuery(listProjects, { search })).toMatchObject([{ id }]);
  },
);

it('lists first the project with the latest unsent capture', async () => {
  phone.controls.advanceClock(60_000);
  await createProject(phone.session, { name: 'Newer project' });
  phone.controls.advanceClock(60_000);

  await phone.takePhoto({ projectId });

  expect(await phone.runQuery(listProjects, { limit: 1 })).toMatchObject([{ id: projectId }]);
});

it('lists projects nearest first, and those without a pin last', async () => {
  await createProject(phone.session, { name: 'Far', lat: 42, lng: -87 });
  await createProject(phone.session, { name: 'Near', lat: 41.001, lng: -87 });

  const projects = await phone.runQuery(listProjectsByDistance, { lat: 41, lng: -87 });

  expect(projects.map(({ name }) => name)).toEqual(['Near', 'Far', 'Hartley re-roof']);
});

it('counts a capture that was moved offline in its new project', async () => {
  const capture = await uploadPhoto(team.admin, { projectId });
  await phone.syncOnWifi();
  phone.controls.setConnectionType('none');
  const newProjectId = await createProject(phone.session, { name: 'New build' });

  await moveCaptures(phone.session, { captureIds: [capture.id], projectId: newProjectId });

  const projects = await phone.runQuery(listProjects);
  const countsById = Object.fromEntries(projects.map(({ id, captureCount }) => [id, captureCount]));
  expect(countsById).toEqual({ [projectId]: 0, [newProjectId]: 1 });
});
