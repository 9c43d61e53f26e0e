import { createCapture } from '../../dev/apiClient/captures';
import {
  createChecklist,
  createTemplate,
  fetchItems,
  getItemPath,
} from '../../dev/apiClient/checklists';
import { expect, test } from '../support/contractFixtures';

const DONE_AT = '2027-01-04T15:30:00-06:00';

test('a capture completes its photo item', async ({ team: { member }, project }) => {
  const checklist = await createChecklist(member, { projectId: project.id, items: ['Ridge'] });

  const capture = await createCapture(member, {
    projectId: project.id,
    checklistItemId: checklist.items[0].id,
    takenAt: DONE_AT,
  });

  expect(await fetchItems(member, checklist)).toMatchObject([
    { done: true, captureId: capture.id, doneBy: member.id, doneAt: DONE_AT },
  ]);
});

test('a scan changes only the result of its item', async ({ team: { member }, project }) => {
  const checklist = await createChecklist(member, {
    projectId: project.id,
    items: [['Label', 'scan']],
  });
  const scan = { scanValue: 'PANEL-4', scanFormat: 'qr', doneAt: DONE_AT };

  const { items } = await member.api.patch(getItemPath(checklist, 0), scan);

  expect(items).toEqual([
    {
      ...checklist.items[0],
      ...scan,
      done: true,
      doneBy: member.id,
      doneByName: member.displayName,
    },
  ]);
});

test('a not applicable item keeps its completion time', async ({ team: { member }, project }) => {
  const checklist = await createChecklist(member, {
    projectId: project.id,
    items: [['Ladder', 'check']],
  });
  await member.api.patch(getItemPath(checklist, 0), { done: true, doneAt: DONE_AT });

  const { items } = await member.api.patch(getItemPath(checklist, 0), { isNotApplicable: true });

  expect(items).toMatchObject([{ done: false, isNotApplicable: true, doneAt: DONE_AT }]);
});

test('a restored item returns to its position', async ({ team: { member }, project }) => {
  const checklist = await createChecklist(member, {
    projectId: project.id,
    items: ['Ridge', 'Valley'],
  });
  await member.api.delete(getItemPath(checklist, 0));

  const { items } = await member.api.post(`${getItemPath(checklist, 0)}/restore`);

  expect(items).toEqual(checklist.items);
});

test('a deleted checklist leaves the list', async ({ team: { member }, project }) => {
  const checklist = await createChecklist(member, { projectId: project.id });

  await member.api.delete(`/checklists/${checklist.id}`);

  expect((await member.api.get(`/checklists?projectId=${project.id}`)).results).toEqual([]);
});

test('a renamed template keeps its items', async ({ team: { member } }) => {
  const { id, items } = await createTemplate(member, { items: ['Array'] });

  await member.api.patch(`/checklist-templates/${id}`, { name: 'Solar' });

  expect(await member.api.get(`/checklist-templates/${id}`)).toMatchObject({
    name: 'Solar',
    items,
  });
});
