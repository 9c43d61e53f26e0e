import { createProject } from '../../../dev/apiClient/projects';
import { addTag } from '../../../dev/apiClient/tags';
import searchCases from '../../../server/tests/library/search_cases.json';
import { deleteProject, updateProject } from '../../../tools/actions/editProjects';
import { addTagToCaptures, renameTag } from '../../../tools/actions/editTags';
import { upsertEntities } from '../../../tools/database/entities';
import { searchHeldCaptures } from '../../../tools/database/library';
import { listTags } from '../../../tools/database/tags';
import { startMemberPhone } from '../../support/startMemberPhone';
import { uploadPhoto } from '../../support/uploadPhoto';

let server, team, projectId, phone;

beforeEach(async () => {
  ({ server, team, projectId, phone } = await startMemberPhone());
});

const searchIds = async (params) =>
  (await phone.runQuery(searchHeldCaptures, params)).map(({ id }) => id);

it.each(searchCases)(
  '$search against $caption gives $isMatch, as on the server',
  async ({ caption, search, isMatch }) => {
    const { id } = await uploadPhoto(team.admin, { projectId, caption });
    await phone.finishSync();

    expect(await searchIds({ search })).toEqual(isMatch ? [id] : []);
  },
);

it('finds each match once, newest first, among more captures than one statement reads', async () => {
  const entities = Array.from({ length: 4100 }, (_, index) => ({
    id: String(9999 - index),
    projectId,
    uploadState: 'uploaded',
    caption: 'Crack',
    // Three captures share each time, so a slice ends among equal times.
    takenAt: new Date(Date.UTC(2026, 0) - 1000 * Math.floor(index / 3)).toISOString(),
  }));
  await phone.runQuery(upsertEntities, { entityType: 'capture', entities });

  expect(await searchIds({ search: 'crack' })).toEqual(entities.map(({ id }) => id));
});

describe('with two projects, offline', () => {
  let capture;

  beforeEach(async () => {
    const project = await createProject(team.admin, {
      name: 'Siding',
      address: '9 Elm Rd',
      claimNumber: 'HX-2291',
    });
    await uploadPhoto(team.member, { projectId, takenAt: '2026-03-05T01:00:00Z' });
    capture = await uploadPhoto(team.admin, {
      projectId: project.id,
      takenAt: '2026-03-04T22:00:00-07:00',
      caption: 'Crack',
      area: 'Attic',
      stage: 'before',
    });
    await addTag(team.admin, capture, 'Leak');
    server.state.teams
      .get(team.id)
      .updateEntity('capture', capture.id, { voiceCaptions: [{ text: 'soft decking' }] });
    await phone.finishSync();
    phone.controls.setConnectionType('none');
  });

  it.each([
    { search: 'elm leaks crack' },
    { search: 'attic avant' },
    { search: 'hx2291' },
    { search: 'decking' },
    { tagName: 'Leak' },
    { takenFrom: '2026-03-04', takenTo: '2026-03-04' },
  ])('finds one capture by %j', async (params) => {
    expect(await searchIds(params)).toEqual([capture.id]);
  });

  it.each(['projectId', 'authorId'])('filters by %s', async (name) => {
    expect(await searchIds({ [name]: capture[name] })).toEqual([capture.id]);
  });

  it.each([{ search: 'mold' }, { tagName: 'Mold' }])(
    'finds an unsent tag by %j',
    async (params) => {
      await addTagToCaptures(phone.session, { captureIds: [capture.id], name: 'Mold' });

      expect(await searchIds(params)).toEqual([capture.id]);
    },
  );

  it('finds a renamed tag by its new name', async () => {
    const [tag] = await phone.runQuery(listTags);

    await renameTag(phone.session, { tag, name: 'Drip' });

    expect(await searchIds({ search: 'drip' })).toEqual([capture.id]);
  });

  it('finds a renamed project by its new name', async () => {
    await updateProject(phone.session, { projectId: capture.projectId, fields: { name: 'Porch' } });

    expect(await searchIds({ search: 'porch' })).toEqual([capture.id]);
  });

  it('leaves out a deleted project', async () => {
    await deleteProject(phone.session, { projectId: capture.projectId });

    expect(await searchIds({ search: 'crack' })).toEqual([]);
  });
});
