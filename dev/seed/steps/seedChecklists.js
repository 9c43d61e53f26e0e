import { formatISO, subMinutes } from 'date-fns';

import { createChecklist, createTemplate, getItemPath } from '../../apiClient/checklists';
import { uploadScene } from './seedCaptures';

const MINUTES_BETWEEN_ITEMS = 4;

// Each item is [title, type, result]: a photo's scene, or the fields that complete the item.
const CHECKLISTS = {
  roof: {
    name: 'Roof inspection',
    items: [
      ['Front of the house', 'photo', 'house-front'],
      ['Chimney flashing', 'photo', 'chimney'],
      ['Panel label', 'scan', { scanValue: 'PANEL-4', scanFormat: 'qr' }],
      ['Ladder tied off', 'check', { done: true }],
      ['Gutters and downspouts', 'photo'],
      ['Attic underside', 'photo'],
      ['Shingle bundle barcode', 'scan'],
    ],
  },
  service: {
    name: 'Panel upgrade',
    items: [
      ['Power off and locked out', 'check', { done: true }],
      ['Panel serial number', 'scan', { scanValue: 'QO142M200-88317', scanFormat: 'code128' }],
      ['Meter number', 'scan', { scanValue: '40 771 208', scanFormat: 'typed' }],
      ['Generator interlock tested', 'check', { isNotApplicable: true }],
      ['Circuits labelled', 'check', { done: true }],
    ],
  },
};

const completeItems = async (member, checklist, { items, lastCapture }) => {
  for (const [index, [, type, result]] of items.entries()) {
    const minutesEarlier = (items.length - index) * MINUTES_BETWEEN_ITEMS;
    const time = formatISO(subMinutes(lastCapture.takenAt, minutesEarlier));
    if (result && type === 'photo') {
      await uploadScene(member, {
        projectId: checklist.projectId,
        checklistItemId: checklist.items[index].id,
        takenAt: time,
        scene: result,
      });
    } else if (result) {
      await member.api.patch(getItemPath(checklist, index), { ...result, doneAt: time });
    }
  }
};

export const seedChecklists = async ({ admin, member, projects, captures }) => {
  await createTemplate(admin, CHECKLISTS.service);
  const checklists = {};
  for (const [key, { name, items }] of Object.entries(CHECKLISTS)) {
    checklists[key] = await createChecklist(member, { projectId: projects[key].id, name, items });
    await completeItems(member, checklists[key], { items, lastCapture: captures[key].at(-1) });
  }
  return { checklists };
};
