import { MAX_ITEM_COUNT } from '../constants/checklists';
import { createProjectChecklist, getItemRow, openChecklist } from './support/checklistSteps';
import { expect, test } from './support/fixtures';

const MAX_MOUNTED_ROW_COUNT = 50;

test('a 500-item checklist mounts few rows, and its last item can be checked', async ({
  team,
  openPhone,
}) => {
  const items = Array.from({ length: MAX_ITEM_COUNT }, (_, index) => [
    `Outlet ${index + 1}`,
    'check',
  ]);
  await createProjectChecklist(team.member, items);
  const phone = await openPhone({ account: team.member });
  await openChecklist(phone);
  await getItemRow(phone, 'Outlet 3').hover();
  const lastRow = getItemRow(phone, 'Outlet 500');

  await expect(async () => {
    await phone.page.mouse.wheel(0, 50_000);
    expect(await lastRow.isVisible()).toBe(true);
  }).toPass();
  await lastRow.click();

  await expect(phone.getText('1 of 500 done')).toBeVisible();
  expect(await phone.page.getByRole('checkbox').count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
