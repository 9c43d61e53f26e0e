import { createChecklist } from '../../dev/apiClient/checklists';
import { createProject } from '../../dev/apiClient/projects';
import { openAccountTile } from './accountSteps';
import { openProject } from './projects';

export const createProjectChecklist = async (account, items) => {
  const project = await createProject(account);
  return createChecklist(account, { projectId: project.id, items });
};

export const openChecklistsTab = async (phone, projectTitle) => {
  await openProject(phone, projectTitle);
  await phone.openTab('Checklists');
};

export const openChecklist = async (phone, { name = 'Roof inspection', projectTitle } = {}) => {
  await openChecklistsTab(phone, projectTitle);
  await phone.getText(name).click();
};

export const getItemRow = (phone, title) => phone.page.getByLabel(new RegExp(`^${title}, `));

export const chooseRowAction = async (phone, title, action) => {
  await phone.getButton(`Options for ${title}`).click();
  await phone.getButton(action).click();
};

export const shootItem = async (phone, title) => {
  await getItemRow(phone, title).click();
  await phone.getButton('Take photo').click();
  await phone.getButton(new RegExp(`^${title}, Done`)).waitFor();
};

export const openTemplates = (phone) => openAccountTile(phone, /^Templates/);
