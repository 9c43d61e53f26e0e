import { createProject } from '../../dev/apiClient/projects';
import { seedTeam } from '../../dev/seed/seedTeam';
import { expect, test } from '../support/fixtures';
import { chooseProjectAction, getGridPhotos, openProject } from '../support/projects';
import { captureState } from '../support/screenshots/capture';
import { closeSheet } from '../support/sheets';

test('activity, selection and trash', async ({ team, openPhone }) => {
  const { projects } = await seedTeam(team);
  const phone = await openPhone({ account: team.admin });
  await phone.openTab('Account');
  await phone.getButton('Trash').click();
  await expect(phone.getText('The trash is empty')).toBeVisible();
  await captureState(phone, 'trash-empty');
  await phone.getButton('Back').click();

  await openProject(phone, projects.roof.address);
  await phone.openTab('Activity');
  await expect(phone.getText(/added \d+ photo/).first()).toBeVisible();
  await captureState(phone, 'feed');

  await phone.getText('Completion report').hover();
  await phone.page.mouse.wheel(0, 1500);
  await captureState(phone, 'feed-scrolled');

  await phone.openTab('Photos');
  await expect(getGridPhotos(phone).first()).toBeVisible();
  await chooseProjectAction(phone, 'Select photos');
  await phone.getButton('Select day').first().click();
  await expect(phone.getButton('Move')).toBeEnabled();
  await captureState(phone, 'selection');

  await phone.getButton('Move').click();
  await expect(phone.getText(projects.water.address)).toBeVisible();
  await captureState(phone, 'move');
  await phone.getButton('New project').click();
  await captureState(phone, 'move-new-project');
  await closeSheet(phone);

  await phone.getButton('Organize').click();
  await captureState(phone, 'organize');
  await closeSheet(phone);

  await phone.getButton('Delete').click();
  await expect(phone.getButton('Undo')).toBeVisible();
  await captureState(phone, 'deleted');

  await team.admin.api.delete(`/projects/${projects.kitchen.id}`);
  await phone.getButton('Back').click();
  await phone.openTab('Account');
  await phone.getButton('Trash').click();
  await expect(phone.getText(projects.kitchen.address)).toBeVisible();
  await captureState(phone, 'trash');

  await phone.setConnectionType('none');
  await captureState(phone, 'trash-offline');
});

test('activity of a new project', async ({ team, openPhone }) => {
  await createProject(team.admin);
  const phone = await openPhone({ account: team.viewer });
  await openProject(phone);
  await phone.stallDatabaseReads('FROM activities');
  await phone.openTab('Activity');
  await captureState(phone, 'feed-loading');

  await phone.failDatabaseReads('FROM activities');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'feed-error');

  await phone.restoreDatabaseReads();
  await phone.getButton('Try again').click();
  await expect(phone.getText('Nothing has happened yet')).toBeVisible();
  await captureState(phone, 'feed-empty');
});
