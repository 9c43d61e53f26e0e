import { getRefusalReason } from '../../../tools/domain/importRules';

const PHOTO = { kind: 'photo', mimeType: 'image/heic', sizeBytes: 1000, width: 40, height: 30 };
const VIDEO = { kind: 'video', mimeType: 'video/quicktime', sizeBytes: 1000, durationS: 20 };

it.each([
  ['unsupported', { ...PHOTO, mimeType: 'image/x-adobe-dng' }],
  ['empty', { ...PHOTO, sizeBytes: 0 }],
  ['photoTooLarge', { ...PHOTO, sizeBytes: 100_000_001 }],
  ['photoTooLarge', { ...PHOTO, width: 20_000, height: 11_000 }],
  ['videoTooLong', { ...VIDEO, durationS: 306 }],
  ['videoTooLarge', { ...VIDEO, sizeBytes: 2_000_000_001 }],
])('returns %s for %j', (expectedReason, file) => {
  expect(getRefusalReason(file)).toBe(expectedReason);
});

it.each([
  { ...PHOTO, sizeBytes: 100_000_000 },
  { ...PHOTO, mimeType: null, width: null, height: null },
  { ...VIDEO, sizeBytes: 2_000_000_000, durationS: 300.4 },
  { ...VIDEO, durationS: null },
])('accepts %j', (file) => {
  expect(getRefusalReason(file)).toBeNull();
});
