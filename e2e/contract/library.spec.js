import { uploadCapture } from '../../dev/apiClient/captures';
import { addTag } from '../../dev/apiClient/tags';
import { test as contractTest, expect } from '../support/contractFixtures';

const test = contractTest.extend({
  library: async ({ team: { member }, project }, provide) => {
    const projectId = project.id;
    const older = await uploadCapture(member, {
      projectId,
      takenAt: '2026-03-04T22:00:00-07:00',
      caption: 'Façade crack',
    });
    const newer = await uploadCapture(member, { projectId, takenAt: '2026-03-05T09:00:00-07:00' });
    await provide({
      member,
      api: member.api,
      older,
      newer,
      tag: await addTag(member, older, 'Leak'),
    });
  },
});

const fetchIds = async (api, query) => {
  const { results } = await api.get(`/library?${new URLSearchParams(query)}`);
  return results.map(({ id }) => id);
};

test('another spelling gives the same tag', async ({ library: { member, newer, tag } }) => {
  const reply = await addTag(member, newer, 'LEAK ');

  expect(reply).toMatchObject({ id: tag.id, name: 'Leak', capture: { tagIds: [tag.id] } });
});

test('a tag is removed by name', async ({ library: { api, older } }) => {
  const capture = await api.delete(`/captures/${older.id}/tags?name=leak`);

  expect(capture.tagIds).toEqual([]);
});

test('a rename onto an existing name merges the tags', async ({ library }) => {
  const { api, member, older, newer, tag } = library;
  const misspelledTag = await addTag(member, newer, 'Leek');

  await api.patch(`/tags/${misspelledTag.id}`, { name: 'leak' });

  expect(await fetchIds(api, { tagId: tag.id })).toEqual([newer.id, older.id]);
});

test('a deleted tag leaves the list', async ({ library: { api, tag } }) => {
  await api.delete(`/tags/${tag.id}`);

  expect((await api.get('/tags')).results).toEqual([]);
});

test('search spans caption, tag and address', async ({ library: { api, older } }) => {
  expect(await fetchIds(api, { search: 'oak leaks facade' })).toEqual([older.id]);
});

test('dates filter by the day at the job site', async ({ library: { api, newer } }) => {
  expect(await fetchIds(api, { takenFrom: '2026-03-05' })).toEqual([newer.id]);
});

test('nextCursor continues with older captures', async ({ library: { api, older } }) => {
  const { nextCursor } = await api.get('/library?limit=1');

  expect(await fetchIds(api, { cursor: nextCursor })).toEqual([older.id]);
});
