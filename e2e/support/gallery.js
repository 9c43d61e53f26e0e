import { uploadCapture } from '../../dev/apiClient/captures';
import { createProject } from '../../dev/apiClient/projects';

const CAPTIONS_BY_SCENE = {
  'house-front': 'Front of the house',
  'roof-damage': 'Missing shingles and hail hits on the north slope',
  'ceiling-stain': 'Water stain on ceiling',
  chimney: 'Chimney flashing lifted',
  gutter: 'Gutter overflowing',
  condenser: '',
};

export const createRoofProject = async (account) => {
  const project = await createProject(account);
  const captures = await Promise.all(
    Object.entries(CAPTIONS_BY_SCENE).map(([scene, caption]) =>
      uploadCapture(account, { projectId: project.id, scene, caption }),
    ),
  );
  return { project, captureIds: captures.map(({ id }) => id) };
};

export const openLinksTab = async (phone, project) => {
  await phone.openTab('Projects');
  await phone.page.getByRole('button', { name: project.name }).last().click();
  await phone.openTab('Links');
};

export const submitGalleryPassword = async (page, password) => {
  await page.locator('input[type="password"]').fill(password);
  await page.getByRole('button').click();
};

export const checkGalleryFile = (page, buffer) =>
  page
    .locator('input[type="file"]:visible')
    .setInputFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
