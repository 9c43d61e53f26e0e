import { addTag } from '../../../dev/apiClient/tags';
import {
  addTagToCaptures,
  deleteTag,
  removeTagFromCaptures,
  renameTag,
} from '../../../tools/actions/editTags';
import { getCapture } from '../../../tools/database/captures';
import { listTags } from '../../../tools/database/tags';
import { findTagByName } from '../../../tools/domain/tags';
import { answerMatching, buildErrorResponse } from '../../support/interceptors';
import { startMemberPhone } from '../../support/startMemberPhone';
import { uploadPhoto } from '../../support/uploadPhoto';

let team, phone, capture, otherCapture;

beforeEach(async () => {
  let projectId;
  ({ team, projectId, phone } = await startMemberPhone());
  capture = await uploadPhoto(team.admin, { projectId });
  otherCapture = await uploadPhoto(team.admin, { projectId });
  await addTag(team.admin, otherCapture, 'Hail');
  await addTag(team.admin, capture, 'Leak');
  await phone.finishSync();
});

const findTag = async (name) => findTagByName(await phone.runQuery(listTags), name);

const EDITS = {
  add: (name) => addTagToCaptures(phone.session, { captureIds: [capture.id], name }),
  remove: (name) => removeTagFromCaptures(phone.session, { captureIds: [capture.id], name }),
  rename: async (oldName, name) => renameTag(phone.session, { tag: await findTag(oldName), name }),
  delete: async (name) => deleteTag(phone.session, { tag: await findTag(name) }),
};

const listCaptureTags = async () =>
  (await phone.runQuery(getCapture, { captureId: capture.id })).tags;

const listTeamTags = async () => (await phone.runQuery(listTags)).map(({ name }) => name);

describe.each([
  ['a new tag', [['add', ' Wet   rot ']], ['Leak', 'Wet rot'], ['Hail', 'Leak', 'Wet rot']],
  ['another spelling', [['add', 'HAIL ']], ['Leak', 'Hail'], ['Hail', 'Leak']],
  ['a removal', [['remove', 'Leak']], [], ['Hail', 'Leak']],
  ['a rename', [['rename', 'Leak', 'Drip']], ['Drip'], ['Drip', 'Hail']],
  ['a change of case', [['rename', 'Leak', 'LEAK']], ['LEAK'], ['Hail', 'LEAK']],
  ['a merge', [['rename', 'Leak', 'hail']], ['Hail'], ['Hail']],
  ['a deletion', [['delete', 'Leak']], [], ['Hail']],
  [
    'a rename of an unsent tag',
    [
      ['add', 'Mould'],
      ['rename', 'Mould', 'Mold'],
    ],
    ['Leak', 'Mold'],
    ['Hail', 'Leak', 'Mold'],
  ],
  [
    'a deletion of an unsent tag',
    [
      ['add', 'Mold'],
      ['delete', 'Mold'],
    ],
    ['Leak'],
    ['Hail', 'Leak'],
  ],
  [
    'a rename of a merged tag',
    [
      ['rename', 'Leak', 'Hail'],
      ['rename', 'Hail', 'Storm'],
    ],
    ['Storm'],
    ['Storm'],
  ],
  [
    'a deletion of a merged tag',
    [
      ['rename', 'Leak', 'Hail'],
      ['delete', 'Hail'],
    ],
    [],
    [],
  ],
  [
    'a deleted name used again',
    [
      ['delete', 'Hail'],
      ['add', 'Hail'],
    ],
    ['Leak', 'Hail'],
    ['Hail', 'Leak'],
  ],
])('%s, made offline', (_, edits, expectedCaptureTags, expectedTeamTags) => {
  beforeEach(async () => {
    phone.controls.setConnectionType('none');
    for (const [editName, ...names] of edits) await EDITS[editName](...names);
  });

  it('shows at once', async () => {
    expect(await listCaptureTags()).toEqual(expectedCaptureTags);
    expect((await listTeamTags()).sort()).toEqual(expectedTeamTags);
  });

  it('has the same result on the server', async () => {
    phone.controls.setConnectionType('wifi');

    await phone.finishSync();

    const { results } = await team.admin.api.get('/tags');
    expect(await listCaptureTags()).toEqual(expectedCaptureTags);
    expect(results.map(({ name }) => name).sort()).toEqual(expectedTeamTags);
  });
});

it('lists the most recently used tag first', async () => {
  phone.controls.setConnectionType('none');

  await EDITS.add('Hail');

  expect(await listTeamTags()).toEqual(['Hail', 'Leak']);
});

it('keeps showing a new tag that the server confirmed before any pull', async () => {
  phone.interceptRequests(
    answerMatching(
      ({ path }) => path.startsWith('/sync'),
      () => buildErrorResponse(500, 'server_error'),
    ),
  );
  await EDITS.add('Mold');

  await phone.session.sync.flushOutbox();

  expect(await listCaptureTags()).toEqual(['Leak', 'Mold']);
});

it('holds a tag edit back while an earlier deletion of that name is retried', async () => {
  phone.interceptRequests(
    answerMatching(
      ({ method }) => method === 'DELETE',
      () => buildErrorResponse(500, 'server_error'),
    ),
  );
  await EDITS.delete('Hail');
  await EDITS.add('Hail');

  await phone.session.sync.flushOutbox();

  expect(phone.requests.filter(({ method }) => method === 'POST')).toEqual([]);
});
