import { HOUR_MS } from '../../../constants/durations';
import { createCapture } from '../../../dev/apiClient/captures';
import { fetchItems, getItemPath } from '../../../dev/apiClient/checklists';
import { deleteCaptures, moveCaptures } from '../../../tools/actions/editCaptures';
import {
  createChecklist,
  saveItemScan,
  setItemChecked,
} from '../../../tools/actions/editChecklists';
import { createProject } from '../../../tools/actions/editProjects';
import { getItemTitles } from '../../../tools/database/checklists';
import { listProjects } from '../../../tools/database/projects';
import { startChecklistPhone } from '../../support/startChecklistPhone';

let team, phone, projectId, checklist, checklistId, readItems, photoItemId, scanItemId, checkItemId;

beforeEach(async () => {
  const items = ['Ridge', ['Panel label', 'scan'], ['Ladder', 'check']];
  ({ team, phone, projectId, checklist, checklistId, readItems } =
    await startChecklistPhone(items));
  [photoItemId, scanItemId, checkItemId] = checklist.items.map(({ id }) => id);
});

const shootItem = () => phone.takePhoto({ projectId, checklistItemId: photoItemId });

const checkItem = () =>
  setItemChecked(phone.session, { checklistId, itemId: checkItemId, isChecked: true });

const scanItem = (value) =>
  saveItemScan(phone.session, { checklistId, itemId: scanItemId, value, format: 'qr' });

it('completes a photo item with an offline shot', async () => {
  const captureId = await shootItem();

  const [item] = await readItems();
  expect(item).toMatchObject({ done: true, captureId, doneByName: team.member.displayName });
});

it('reopens a synced photo item when its capture is deleted offline', async () => {
  const captureId = await shootItem();
  await phone.syncOnWifi();
  phone.controls.setConnectionType('none');

  await deleteCaptures(phone.session, { captureIds: [captureId] });

  expect((await readItems())[0]).toMatchObject({ done: false, captureId: null });
});

it('reopens a photo item when its capture moves to another project', async () => {
  const captureId = await shootItem();
  const otherProjectId = await createProject(phone.session, { name: 'Garage' });

  await moveCaptures(phone.session, { captureIds: [captureId], projectId: otherProjectId });

  expect((await readItems())[0].done).toBe(false);
});

it("keeps an item done through a teammate's capture whose file has not arrived", async () => {
  const ownCaptureId = await shootItem();
  const capture = await createCapture(team.admin, { projectId, checklistItemId: photoItemId });
  await phone.syncOnWifi();

  await deleteCaptures(phone.session, { captureIds: [ownCaptureId] });

  expect((await readItems())[0]).toMatchObject({ done: true, captureId: capture.id });
});

it('sends an offline check with the time at which it was made', async () => {
  const checkedAtMs = phone.session.services.clock.getNowMs();
  await checkItem();
  phone.controls.setNowMs(checkedAtMs + HOUR_MS);

  await phone.syncOnWifi();

  expect(Date.parse((await fetchItems(team.admin, checklist))[2].doneAt)).toBe(checkedAtMs);
});

it("merges an offline check with a teammate's rename", async () => {
  await checkItem();
  await team.admin.api.patch(getItemPath(checklist, 2), { title: 'Ladder tied off' });

  await phone.syncOnWifi();

  expect((await readItems())[2]).toMatchObject({ title: 'Ladder tied off', done: true });
});

it('sends a checklist of a project that was also created offline', async () => {
  const newProjectId = await createProject(phone.session, { name: 'Garage' });
  const items = [{ title: 'Door', type: 'photo' }];
  const id = await createChecklist(phone.session, {
    projectId: newProjectId,
    name: 'Doors',
    items,
  });

  await phone.syncOnWifi();

  expect(await fetchItems(team.admin, { id })).toMatchObject(items);
});

it.each(['PANEL-4', 'panel 4', 'pan'])(
  'finds the project of a scanned value by %s',
  async (search) => {
    await createProject(phone.session, { name: 'Garage' });

    await scanItem('PANEL-4');

    expect(await phone.runQuery(listProjects, { search })).toMatchObject([{ id: projectId }]);
  },
);

it('replaces NUL in a scanned value, and keeps a GS1 separator', async () => {
  await scanItem('A\0B\u001dC');

  expect((await readItems())[1].scanValue).toBe('A\ufffdB\u001dC');
});

it("maps a project's item ids to their titles", async () => {
  expect(await phone.runQuery(getItemTitles, { projectId })).toMatchObject({
    [photoItemId]: 'Ridge',
  });
});
