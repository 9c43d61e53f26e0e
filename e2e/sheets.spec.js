import { getRow, openAccountTile } from './support/accountSteps';
import { expect, test } from './support/fixtures';

const openSettingsSheet = async (phone, rowTitle) => {
  await openAccountTile(phone, 'Settings');
  await getRow(phone, rowTitle).click();
  await phone.getButton('Close').click({ trial: true });
};

const tapScrim = (phone) => phone.page.mouse.click(200, 200);

test('a tap beside a sheet closes it', async ({ openPhone, team }) => {
  const phone = await openPhone({ account: team.viewer });
  await openSettingsSheet(phone, 'Theme');

  await tapScrim(phone);

  await expect(phone.page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
});

test('a tap beside a form keeps its text', async ({ openPhone, team }) => {
  const phone = await openPhone({ account: team.viewer });
  await openSettingsSheet(phone, 'Your name');
  await phone.getField('Your name').fill('Priya N.');

  await tapScrim(phone);

  await expect(phone.getField('Your name')).toHaveValue('Priya N.');
});
