import { chooseCaptureFile } from '../../../tools/domain/chooseCaptureFile';

const OWN_PHOTO = { kind: 'photo', originalPath: 'original.jpg', renditionKey: null };
const ANNOTATED_PHOTO = {
  kind: 'photo',
  annotation: { id: 'annotation' },
  renditionKey: 'new',
  renditionFiles: { thumbnail: { path: 'thumbnail.jpg', renditionKey: 'old' } },
};

it('never uses the original as a thumbnail', () => {
  expect(
    chooseCaptureFile(OWN_PHOTO, { variant: 'thumbnail', isOnline: true }).path,
  ).toBeUndefined();
});

it('uses the original as the preview', () => {
  expect(chooseCaptureFile(OWN_PHOTO, { variant: 'preview', isOnline: true })).toEqual({
    path: 'original.jpg',
  });
});

it('prefers the server to an outdated file', () => {
  expect(chooseCaptureFile(ANNOTATED_PHOTO, { variant: 'thumbnail', isOnline: true })).toEqual({
    isRemote: true,
  });
});

it('falls back to the thumbnail for a preview offline', () => {
  expect(chooseCaptureFile(ANNOTATED_PHOTO, { variant: 'preview', isOnline: false })).toEqual({
    path: 'thumbnail.jpg',
  });
});
