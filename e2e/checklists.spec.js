import { fetchItems, getItemPath } from '../dev/apiClient/checklists';
import { createProject } from '../dev/apiClient/projects';
import { waitForUploadedCaptures } from './support/cameraSteps';
import {
  chooseRowAction,
  createProjectChecklist,
  getItemRow,
  openChecklist,
  openChecklistsTab,
  shootItem,
} from './support/checklistSteps';
import { expect, test } from './support/fixtures';

const pollItems = (account, checklist) => expect.poll(() => fetchItems(account, checklist));

for (const [state, connection] of Object.entries({ online: 'wifi', offline: 'none' })) {
  test(`acceptance check 6: a photo item from a template is done once shot ${state}`, async ({
    team,
    openPhone,
  }) => {
    const { id: projectId } = await createProject(team.member);
    const phone = await openPhone({ account: team.member });
    await openChecklistsTab(phone);
    await phone.setConnectionType(connection);
    await phone.getButton('Add a checklist').click();
    await phone.getText('Roof inspection').click();

    await shootItem(phone, 'Front of the house');

    const row = getItemRow(phone, 'Front of the house');
    await expect(row).toContainText(team.member.displayName);
    await expect(row.locator('img').last()).not.toHaveJSProperty('naturalWidth', 0);
    await phone.setConnectionType('wifi');
    const [capture] = await waitForUploadedCaptures(team.admin, { projectId, count: 1 });
    const fetchFirstItem = async () =>
      (await team.admin.api.get(`/checklists?projectId=${projectId}`)).results[0]?.items[0];
    await expect
      .poll(fetchFirstItem)
      .toMatchObject({ done: true, captureId: capture.id, doneBy: team.member.id });
  });

  test(`acceptance check 7: a scan item stores the QR code PANEL-4 ${state}`, async ({
    team,
    openPhone,
  }) => {
    const checklist = await createProjectChecklist(team.member, [['Panel label', 'scan']]);
    const phone = await openPhone({ account: team.member });
    await openChecklist(phone);
    await phone.setConnectionType(connection);
    await getItemRow(phone, 'Panel label').click();

    // The fake camera prints this as a QR image, and ZXing decodes that image's pixels.
    await phone.setCodeToScan('PANEL-4');

    await expect(phone.getButton(/^Panel label, Done, PANEL-4, QR code/)).toBeVisible();
    await phone.setConnectionType('wifi');
    await pollItems(team.admin, checklist).toMatchObject([
      { done: true, scanValue: 'PANEL-4', scanFormat: 'qr' },
    ]);
  });
}

test('a ten-photo checklist takes eleven quick taps', async ({ team, openPhone }) => {
  const titles = Array.from({ length: 10 }, (_, index) => `Window ${index + 1}`);
  const checklist = await createProjectChecklist(team.member, titles);
  const phone = await openPhone({ account: team.member });
  await openChecklist(phone);

  await phone.getButton('Shoot the next item').click();
  await phone.getButton('Take photo').click({ clickCount: 10 });

  await expect(phone.getText('10 of 10 done')).toBeVisible();
  await pollItems(team.member, checklist).toMatchObject(titles.map(() => ({ done: true })));
});

test('an item that two people shot offline is done while either photo exists', async ({
  team,
  openPhone,
}) => {
  const checklist = await createProjectChecklist(team.member, ['Ridge']);
  const phones = [
    await openPhone({ account: team.member }),
    await openPhone({ account: team.admin }),
  ];
  for (const phone of phones) {
    await openChecklist(phone);
    await phone.setConnectionType('none');
    await shootItem(phone, 'Ridge');
  }
  for (const phone of phones) await phone.setConnectionType('wifi');
  const captures = await waitForUploadedCaptures(team.admin, {
    projectId: checklist.projectId,
    count: 2,
  });

  await team.admin.api.delete(`/captures/${captures[0].id}`);
  await expect(getItemRow(phones[0], 'Ridge')).toContainText(team.admin.displayName);
  await team.admin.api.delete(`/captures/${captures[1].id}`);

  await expect(getItemRow(phones[0], 'Ridge')).toContainText('Take a photo');
  await pollItems(team.admin, checklist).toMatchObject([{ done: false }]);
});

test('a photo whose item was removed meanwhile still uploads', async ({ team, openPhone }) => {
  const checklist = await createProjectChecklist(team.member, ['Ridge']);
  const phone = await openPhone({ account: team.member });
  await openChecklist(phone);
  await phone.setConnectionType('none');
  await shootItem(phone, 'Ridge');
  await team.admin.api.delete(getItemPath(checklist, 0));

  await phone.setConnectionType('wifi');

  const captures = await waitForUploadedCaptures(team.admin, {
    projectId: checklist.projectId,
    count: 1,
  });
  expect(captures).toMatchObject([{ authorId: team.member.id }]);
});

test('a photo with no caption shows the title of its item', async ({ team, openPhone }) => {
  await createProjectChecklist(team.member, ['Ridge']);
  const phone = await openPhone({ account: team.member });
  await openChecklist(phone);
  await shootItem(phone, 'Ridge');

  await chooseRowAction(phone, 'Ridge', /^Photo, /);

  await expect(phone.getText('Checklist item').locator('..')).toContainText('Ridge');
});

test('a completion appears in Activity and opens its checklist', async ({ team, openPhone }) => {
  const checklist = await createProjectChecklist(team.member, [['Ladder tied off', 'check']]);
  const phone = await openPhone({ account: team.viewer });
  await openChecklistsTab(phone);
  await phone.openTab('Activity');

  await team.member.api.patch(getItemPath(checklist, 0), { done: true });
  await phone.getText(`${team.member.displayName} finished “Ladder tied off”`).click();

  await expect(phone.getButton(/^Ladder tied off, Done/)).toBeVisible();
});
