import { createTemplate } from '../dev/apiClient/checklists';
import { openTemplates } from './support/checklistSteps';
import { dragHandle } from './support/dragHandle';
import { expect, test } from './support/fixtures';

const pollTitles = (account, name) =>
  expect.poll(async () => {
    const { results } = await account.api.get('/checklist-templates');
    return results.find((template) => template.name === name)?.items.map(({ title }) => title);
  });

test('a template pasted offline reaches the server', async ({ team, openPhone }) => {
  const phone = await openPhone({ account: team.member });
  await openTemplates(phone);
  await phone.setConnectionType('none');
  await phone.getButton('New template').click();
  await phone.getField('Template name').fill('Solar');
  await phone.getButton('Add items').click();

  await phone.getField('One item per line').fill('• Array\r\n\r\n2) Inverter\r\n3\tMeter\r\n');
  await phone.getButton('Add 3 items').click();
  await phone.getButton('Save template').click();
  await phone.setConnectionType('wifi');

  await pollTitles(team.admin, 'Solar').toEqual(['Array', 'Inverter', 'Meter']);
});

test("an item moved from its handle's menu is saved there", async ({ team, openPhone }) => {
  await createTemplate(team.member, { name: 'Solar', items: ['Array', 'Inverter', 'Meter'] });
  const phone = await openPhone({ account: team.member });
  await openTemplates(phone);
  await phone.getText('Solar').click();

  await phone.getButton('Move or remove Array').click();
  await phone.getButton('Move to bottom').click();
  await phone.getButton('Save template').click();

  await pollTitles(team.admin, 'Solar').toEqual(['Inverter', 'Meter', 'Array']);
});

test('a dragged item is saved at its new position', async ({ team, openPhone }) => {
  await createTemplate(team.member, { name: 'Solar', items: ['Array', 'Inverter', 'Meter'] });
  const phone = await openPhone({ account: team.member });
  await openTemplates(phone);
  await phone.getText('Solar').click();

  await dragHandle(phone, { from: 'Move or remove Meter', to: 'Move or remove Array' });
  await expect(phone.getButton(/^Move or remove/).first()).toHaveAccessibleName(/Meter/);
  await phone.getButton('Save template').click();

  await pollTitles(team.admin, 'Solar').toEqual(['Meter', 'Array', 'Inverter']);
});
