import { createProject } from '../../dev/apiClient/projects';
import { seedTeam } from '../../dev/seed/seedTeam';
import {
  chooseRowAction,
  createProjectChecklist,
  getItemRow,
  openChecklist,
  openChecklistsTab,
  openTemplates,
} from '../support/checklistSteps';
import { expect, test } from '../support/fixtures';
import { openProject } from '../support/projects';
import { captureState } from '../support/screenshots/capture';
import { closeSheet } from '../support/sheets';

const deleteTemplates = async ({ api }) => {
  const { results } = await api.get('/checklist-templates');
  for (const { id } of results) await api.delete(`/checklist-templates/${id}`);
};

test('a checklist in progress', async ({ team, openPhone }) => {
  const { projects, checklists } = await seedTeam(team);
  const phone = await openPhone({ account: team.member });
  await openChecklistsTab(phone, projects.roof.address);
  await expect(phone.getText('4 of 7 done')).toBeVisible();
  await captureState(phone, 'tab');

  await phone.getText('Roof inspection').click();
  await expect(getItemRow(phone, 'Chimney flashing').locator('img')).toBeVisible();
  await captureState(phone, 'checklist');

  await getItemRow(phone, 'Chimney flashing').click();
  await expect(phone.getButton(/^Photo, /)).toBeVisible();
  await captureState(phone, 'photo-item');
  await phone.getButton(/^Photo, /).click();
  await expect(phone.getText('Checklist item')).toBeVisible();
  await captureState(phone, 'item-capture');
  await phone.getButton('Back').click();

  await getItemRow(phone, 'Panel label').click();
  await captureState(phone, 'scan-item');
  await closeSheet(phone);

  await phone.setScene('gutter');
  await phone.getButton('Shoot the next item').click();
  await expect(phone.getButton('Take photo')).toBeEnabled();
  await captureState(phone, 'camera');
  await phone.getButton('Close').first().click();

  await getItemRow(phone, 'Shingle bundle barcode').click();
  await captureState(phone, 'scanner');
  await phone.getButton('Type the code').click();
  await phone.getField('Shingle bundle barcode').fill('0 73590 48122 6');
  await captureState(phone, 'typed-code');
  await phone.getButton('Save').click();

  await phone.setConnectionType('none');
  await chooseRowAction(phone, 'Attic underside', 'Mark as not applicable');
  await expect(phone.getText('5 of 6 done')).toBeVisible();
  await captureState(phone, 'offline');

  await phone.getButton('More options').click();
  await captureState(phone, 'menu');
  await phone.getButton('Delete checklist').click();
  await captureState(phone, 'delete');

  const viewerPhone = await openPhone({ account: team.viewer });
  await openChecklist(viewerPhone, {
    name: 'Panel upgrade',
    projectTitle: projects.service.address,
  });
  await expect(viewerPhone.getText('Meter number')).toBeVisible();
  await captureState(viewerPhone, 'viewer-complete');

  await team.admin.api.delete(`/checklists/${checklists.service.id}`);
  await expect(viewerPhone.getText('This checklist was deleted')).toBeVisible();
  await captureState(viewerPhone, 'deleted');
});

test('a new checklist', async ({ team, openPhone }) => {
  await createProject(team.member);
  const phone = await openPhone({ account: team.member });
  await openChecklistsTab(phone);
  await expect(phone.getText('No checklists yet')).toBeVisible();
  await captureState(phone, 'tab-empty');

  await phone.getButton('Add a checklist').click();
  await expect(phone.getText('Water damage')).toBeVisible();
  await captureState(phone, 'add');

  await phone.getButton('Start from scratch').click();
  await phone.getField('Checklist name').fill('Punch list');
  await phone.getButton('Create checklist').click();
  await expect(phone.getButton('Add items')).toBeVisible();
  await captureState(phone, 'no-items');

  await phone.getButton('Add items').click();
  await phone
    .getField('One item per line')
    .fill('1. Touch-up paint\n2. Door sweep\n3. Caulk at the tub');
  await captureState(phone, 'add-items');
});

test('checklists that the phone cannot read', async ({ team, openPhone }) => {
  await createProjectChecklist(team.member);
  const phone = await openPhone({ account: team.member });
  await openProject(phone);
  await expect(phone.getText('No photos yet')).toBeVisible();

  await phone.stallDatabaseReads('SELECT body FROM checklists');
  await phone.openTab('Checklists');
  await captureState(phone, 'tab-loading');
  await phone.failDatabaseReads('SELECT body FROM checklists');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'tab-error');
  await phone.restoreDatabaseReads();
  await phone.getButton('Try again').click();
  await expect(phone.getText('Roof inspection')).toBeVisible();

  await phone.failDatabaseReads('FROM checklist_templates');
  await phone.getButton('Add a checklist').click();
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'add-error');
  await closeSheet(phone);

  await phone.stallDatabaseReads('FROM checklists');
  await phone.getText('Roof inspection').click();
  await captureState(phone, 'checklist-loading');
  await phone.failDatabaseReads('FROM checklists');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'checklist-error');
});

test('templates that the phone cannot read yet', async ({ team, openPhone }) => {
  const phone = await openPhone({ account: team.member });
  await phone.openTab('Account');
  await expect(phone.getText('4 checklists')).toBeVisible();
  await phone.stallDatabaseReads('FROM checklist_templates');
  await phone.getButton(/^Templates/).click();
  await captureState(phone, 'templates-loading');
});

test('templates that failed to load', async ({ team, openPhone }) => {
  const beforeLaunch = (phone) => phone.failRequests('/sync');
  const phone = await openPhone({ account: team.member, beforeLaunch });
  await openTemplates(phone);
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'templates-error');
});

test('templates', async ({ team, openPhone }) => {
  const phone = await openPhone({ account: team.member });
  await openTemplates(phone);
  await expect(phone.getText('Water damage')).toBeVisible();
  await captureState(phone, 'templates');

  await phone.getText('Equipment service').click();
  await expect(phone.getText('Data plate')).toBeVisible();
  await captureState(phone, 'editor');
  await phone.getButton('Move or remove Data plate').click();
  await captureState(phone, 'editor-move');
  await closeSheet(phone);
  await phone.getButton('Back').click();

  await deleteTemplates(team.admin);
  await expect(phone.getText('No templates yet')).toBeVisible();
  await captureState(phone, 'templates-empty');

  await phone.getButton('New template').click();
  await captureState(phone, 'editor-new');
});

test('a new checklist in a team without templates', async ({ team, openPhone }) => {
  await createProject(team.member);
  await deleteTemplates(team.admin);
  const phone = await openPhone({ account: team.member });
  await openChecklistsTab(phone);
  await phone.getButton('Add a checklist').click();
  await expect(phone.getText('No templates yet')).toBeVisible();
  await captureState(phone, 'add-empty');
});
