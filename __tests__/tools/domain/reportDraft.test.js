import { summarizeReportDraft } from '../../../tools/domain/reportDraft';

const buildCapture = (id, fields) => ({ id, kind: 'photo', area: '', ...fields });

const listPhotoIds = (captures, captureIds = null) =>
  summarizeReportDraft(captures, { captureIds, withSections: true }).photos.map(({ id }) => id);

it('starts with every photo, oldest first', () => {
  expect(listPhotoIds([buildCapture('new'), buildCapture('old')])).toEqual(['old', 'new']);
});

it('starts without videos', () => {
  expect(listPhotoIds([buildCapture('a', { kind: 'video' })])).toEqual([]);
});

it('includes a video that was chosen', () => {
  expect(listPhotoIds([buildCapture('a', { kind: 'video' })], ['a'])).toEqual(['a']);
});

it.each(['isUnsent', 'isInternal'])('leaves out a chosen capture that %s', (flag) => {
  expect(listPhotoIds([buildCapture('a', { [flag]: true })], ['a'])).toEqual([]);
});

it('drops a chosen capture that has left the project', () => {
  expect(listPhotoIds([buildCapture('a')], ['moved', 'a'])).toEqual(['a']);
});

it('counts the annotations that are not uploaded', () => {
  const captures = ['pending', 'uploaded'].map((uploadState) =>
    buildCapture(uploadState, { annotation: { uploadState } }),
  );

  expect(summarizeReportDraft(captures, {}).unsentAnnotationCount).toBe(1);
});
