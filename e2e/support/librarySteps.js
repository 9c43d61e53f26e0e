import { openAccountTile } from './accountSteps';

export const searchLibrary = (phone, text) => phone.getField(phone.t('library.search')).fill(text);

/** Opens the tag sheet for the Library photos whose labels match `labels`. */
export const openTagSheet = async (phone, labels) => {
  await phone.getButton('Select').click();
  for (const name of labels) await phone.page.getByRole('checkbox', { name }).click();
  await phone.getButton('Organize').click();
  await phone.getButton('Add a tag').click();
};

export const tagPhoto = async (phone, label, tagName) => {
  await openTagSheet(phone, [label]);
  await phone.getField('Find or create a tag').fill(tagName);
  await phone.getButton('Done').click();
  await phone.getButton('Stop selecting').click();
};

export const openStorage = async (phone) => {
  await openAccountTile(phone, 'Settings');
  await phone.getText('Storage').click();
};
