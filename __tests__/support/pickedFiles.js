/** Returns a file in the picker's cache, as pickers.pickMedia reports it. */
export const writePickedMedia = async (phone, { content = 'photo', ...fields } = {}) => ({
  uri: await phone.controls.writePickerFile({ content, extension: 'jpg' }),
  kind: 'photo',
  name: 'IMG_0001.jpg',
  mimeType: 'image/jpeg',
  width: 4032,
  height: 3024,
  durationS: null,
  exif: null,
  ...fields,
});

/** Returns a file in the picker's cache, as pickers.pickDocument reports it. */
export const writePickedDocument = async (phone, { content = 'permit', ...fields } = {}) => ({
  uri: await phone.controls.writePickerFile({ content, extension: 'pdf' }),
  name: 'Permit.pdf',
  mimeType: 'application/pdf',
  sizeBytes: content.length,
  ...fields,
});
