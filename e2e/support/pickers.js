import sharp from 'sharp';

import { readScene } from '../../dev/scenes/sceneFiles';

/** Calls openPicker, and answers the picker that it opens with files, [{name, mimeType, buffer}]. */
export const pickFiles = async (phone, openPicker, files) => {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(files);
};

/** Returns a scene as a file of the phone's library, with `exif` in sharp's format. */
export const buildLibraryPhoto = async (scene, exif = {}) => ({
  name: `${scene}.jpg`,
  mimeType: 'image/jpeg',
  buffer: await sharp(readScene(scene)).withExif(exif).jpeg().toBuffer(),
});

export const PERMIT_FILE = {
  name: 'Building permit.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7\n% permit 27-00418\n%%EOF\n'),
};
