import { matchCameraFiles } from '../../../tools/domain/matchCameraFiles';

const buildSave = (id, createdAtMs) => ({ id, kind: 'photo', createdAtMs });
const buildFile = (uri, modifiedAtMs) => ({ uri, sizeBytes: 1, modifiedAtMs });

it('gives each file to the latest save that began before it', () => {
  const saves = [buildSave('first', 10_000), buildSave('second', 60_000)];
  const files = [buildFile('a.jpg', 10_400), buildFile('b.jpg', 60_400)];

  const urisBySaveId = matchCameraFiles(saves, files);

  expect(Object.fromEntries(urisBySaveId)).toEqual({ first: 'a.jpg', second: 'b.jpg' });
});

it('leaves a file that is older than every save', () => {
  expect(matchCameraFiles([buildSave('save', 60_000)], [buildFile('a.jpg', 10_000)]).size).toBe(0);
});

it('does not give a video file to a photo', () => {
  expect(matchCameraFiles([buildSave('save', 10_000)], [buildFile('a.mov', 10_400)]).size).toBe(0);
});

it('matches by time when the clock was set back between two saves', () => {
  const saves = [buildSave('first', 60_000), buildSave('second', 10_000)];

  const urisBySaveId = matchCameraFiles(saves, [buildFile('a.jpg', 60_400)]);

  expect(Object.fromEntries(urisBySaveId)).toEqual({ first: 'a.jpg' });
});
