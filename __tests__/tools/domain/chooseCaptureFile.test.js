import { chooseCaptureFile } from '../../../tools/domain/chooseCaptureFile';

const LAYER = { shapes: [] };
const PHOTO = { id: 'photo', kind: 'photo', annotation: null, renditionKey: 'photo' };
const OWN_PHOTO = { ...PHOTO, originalPath: 'original.jpg', renditionKey: null };
const ANNOTATED_PHOTO = { ...PHOTO, annotation: { id: 'new', layer: LAYER }, renditionKey: 'new' };

const addThumbnail = (capture, renditionKey) => ({
  ...capture,
  renditionFiles: { thumbnail: { path: 'thumbnail.jpg', renditionKey } },
});
const chooseOnline = (capture, variant) => chooseCaptureFile(capture, { variant, isOnline: true });
const chooseOffline = (capture, variant) =>
  chooseCaptureFile(capture, { variant, isOnline: false });

it('never uses the original as a thumbnail', () => {
  expect(chooseOnline(OWN_PHOTO, 'thumbnail')).toBeNull();
});

it('uses the original as the preview', () => {
  expect(chooseOnline(OWN_PHOTO, 'preview').path).toBe('original.jpg');
});

it('prefers the server to a file with an earlier annotation', () => {
  expect(chooseOnline(addThumbnail(ANNOTATED_PHOTO, 'old'), 'thumbnail')).toEqual({
    remoteVariant: 'thumbnail',
    renditionKey: 'new',
  });
});

it('falls back to the thumbnail for a preview offline', () => {
  expect(chooseOffline(addThumbnail(PHOTO, 'photo'), 'preview').path).toBe('thumbnail.jpg');
});

it('adds the layer to a thumbnail that the phone made', () => {
  expect(chooseOffline(addThumbnail(ANNOTATED_PHOTO, null), 'thumbnail').layer).toBe(LAYER);
});

it('adds no layer to a file that shows the annotation', () => {
  expect(chooseOffline(addThumbnail(ANNOTATED_PHOTO, 'new'), 'thumbnail').layer).toBeUndefined();
});

it('draws over the unannotated preview while the server shows an earlier annotation', () => {
  expect(chooseOnline({ ...ANNOTATED_PHOTO, renditionKey: 'old' }, 'preview')).toMatchObject({
    remoteVariant: 'originalPreview',
    layer: LAYER,
  });
});

it('has no original preview offline when each file is annotated', () => {
  expect(chooseOffline(addThumbnail(ANNOTATED_PHOTO, 'new'), 'originalPreview')).toBeNull();
});

it('has no playback offline for a video that the phone lacks', () => {
  expect(chooseOffline({ ...PHOTO, kind: 'video' }, 'playback')).toBeNull();
});
