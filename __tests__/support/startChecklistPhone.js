import { createChecklist } from '../../dev/apiClient/checklists';
import { createProject } from '../../dev/apiClient/projects';
import { getChecklist } from '../../tools/database/checklists';
import { createTestTeam } from './createTestTeam';
import { startPhone } from './startPhone';

/** Starts a member's phone that has pulled a checklist with `items`, and has then gone offline. */
export const startChecklistPhone = async (items, { startDevice = startPhone } = {}) => {
  const { team } = await createTestTeam();
  const { id: projectId } = await createProject(team.admin);
  const checklist = await createChecklist(team.admin, { projectId, items });
  const checklistId = checklist.id;
  const phone = await startDevice({ account: team.member });
  phone.controls.setConnectionType('none');
  const readItems = async (device = phone) =>
    (await device.runQuery(getChecklist, { checklistId })).items;
  return { team, phone, projectId, checklist, checklistId, readItems };
};
