import { getFileExtension, limitFileName, sanitizeFileName } from '../../../tools/domain/fileNames';

it.each([
  ['Façade & Ñ.pdf', 'Façade & Ñ.pdf'],
  ['../../tokens.json', '_.._tokens.json'],
  ['Invoice #12 "50%".pdf', 'Invoice _12 _50__.pdf'],
  ['..', 'file'],
])('sanitizes %s to %s', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

it('keeps a sanitized name within 255 bytes', () => {
  const name = sanitizeFileName(`${'🏠'.repeat(200)}.numbers`);

  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});

it('keeps the extension of a shortened name', () => {
  expect(limitFileName('Building permit.pdf', 12)).toBe('Building.pdf');
});

it.each([
  ['Plan.v2.PDF', 'pdf'],
  ['Notes', ''],
  ['No. 12 Oak St', ''],
])('reads the extension of %s as "%s"', (name, expectedExtension) => {
  expect(getFileExtension(name)).toBe(expectedExtension);
});
