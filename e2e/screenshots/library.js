import { seedTeam } from '../../dev/seed/seedTeam';
import { openAccountTile } from '../support/accountSteps';
import { takeQueuedPhotos } from '../support/cameraSteps';
import { expect, test } from '../support/fixtures';
import { createRoofProject } from '../support/gallery';
import { openStorage, openTagSheet, searchLibrary } from '../support/librarySteps';
import { chooseProjectAction, getGridPhotos, openProject } from '../support/projects';
import { captureState } from '../support/screenshots/capture';
import { closeSheet } from '../support/sheets';

const CAPTURES_BY_ID_SQL = 'AND captures.id IN (SELECT value FROM json_each(?))';
const TAG_LIST_SQL = "operation = 'addCaptureTag' GROUP BY name";

test('library of a working company', async ({ team, openPhone }) => {
  await seedTeam(team);
  const phone = await openPhone({ account: team.admin });
  await phone.openTab('Library');
  await expect(getGridPhotos(phone).first()).toBeVisible();
  await captureState(phone, 'grid');

  await openTagSheet(phone, [/architectural/, /Finished roof/]);
  await phone.getButton('Add the tag For the adjuster').click();
  await expect(phone.getButton('Remove the tag For the adjuster')).toBeVisible();
  await captureState(phone, 'tag-sheet');
  await closeSheet(phone);
  await captureState(phone, 'selection');
  await phone.getButton('Stop selecting').click();

  for (const filter of ['Project', 'Tag', 'Author', 'Date']) {
    await phone.getButton(filter).click();
    await expect(phone.page.getByRole('progressbar')).toHaveCount(0);
    await captureState(phone, `filter-${filter.toLowerCase()}`);
    await closeSheet(phone);
  }

  await phone.getButton('Date').click();
  await phone.getButton('30 days').click();
  await searchLibrary(phone, 'stain');
  await expect(getGridPhotos(phone)).toHaveCount(3);
  await captureState(phone, 'search');

  await phone.setConnectionType('none');
  await searchLibrary(phone, 'adjuster before');
  await expect(getGridPhotos(phone)).toHaveCount(2);
  await captureState(phone, 'search-offline');
});

test('library of a new team', async ({ team, openPhone }) => {
  const phone = await openPhone({ account: team.member });
  await phone.stallDatabaseReads(CAPTURES_BY_ID_SQL);
  await phone.openTab('Library');
  await captureState(phone, 'loading');

  await phone.restoreDatabaseReads();
  await expect(phone.getText('No photos yet')).toBeVisible();
  await captureState(phone, 'empty');

  await phone.failRequests('/library');
  await searchLibrary(phone, 'crack');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'failed-no-match');

  await phone.openTab('Account');
  await phone.getText('Tags').click();
  await expect(phone.getText('No tags yet')).toBeVisible();
  await captureState(phone, 'tags-empty');
});

test('tags', async ({ team, openPhone }) => {
  await seedTeam(team);
  const phone = await openPhone({ account: team.member });
  await phone.openTab('Account');
  await phone.getText('Tags').click();
  await expect(phone.getText('Leak')).toBeVisible();
  await captureState(phone, 'tags');

  await phone.getText('Leak').click();
  await captureState(phone, 'tag-menu');

  await phone.getButton('Rename').click();
  await phone.getField('Name').fill('plumbing');
  await captureState(phone, 'tag-rename');

  await phone.getButton('Save').click();
  await expect(phone.getButton('Merge tags')).toBeVisible();
  await captureState(phone, 'tag-merge');
});

test('library and tags whose database read stalls or fails', async ({ team, openPhone }) => {
  await createRoofProject(team.admin);
  const phone = await openPhone({ account: team.member });
  await phone.openTab('Library');
  await phone.getButton('Select').click();
  await phone.page.getByRole('checkbox').first().click();
  await phone.getButton('Organize').click();
  await phone.failDatabaseReads(TAG_LIST_SQL);
  await phone.getButton('Add a tag').click();
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'tag-sheet-read-error');
  await closeSheet(phone);
  await phone.getButton('Stop selecting').click();

  await phone.stallDatabaseReads(TAG_LIST_SQL);
  await phone.getButton('Tag').click();
  await captureState(phone, 'filter-tag-loading');

  await phone.failDatabaseReads(TAG_LIST_SQL);
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'filter-tag-read-error');
  await closeSheet(phone);

  await phone.setConnectionType('none');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'read-error');
});

test('trash that does not load', async ({ team, openPhone }) => {
  const phone = await openPhone({ account: team.admin });
  await phone.failRequests('/trash');
  await openAccountTile(phone, 'Trash');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'trash-error');

  await phone.stallRequests('/trash');
  await phone.getButton('Try again').click();
  await expect(phone.getButton('Try again')).toBeHidden();
  await captureState(phone, 'trash-loading');
});

test('storage', async ({ team, openPhone }) => {
  const { projects } = await seedTeam(team);
  const phone = await openPhone({ account: team.member });
  await openProject(phone, projects.roof.address);
  await chooseProjectAction(phone, 'Keep offline');
  await phone.getButton('Back').click();
  await phone.openTab('Camera');
  await phone.setConnectionType('cellular');
  await takeQueuedPhotos(phone, 1);
  await phone.setConnectionType('wifi');
  await expect(phone.getButton('Everything is uploaded')).toBeVisible();
  await phone.setConnectionType('cellular');
  await takeQueuedPhotos(phone, 1);
  await openProject(phone, projects.water.address);
  await chooseProjectAction(phone, 'Keep offline');
  await phone.getButton('Back').click();

  await openStorage(phone);
  await expect(phone.getButton(/^Stop keeping/)).toHaveCount(2);
  await expect(phone.getText(/^The photos will download/)).toBeHidden();
  await captureState(phone, 'storage');

  await phone.getButton(/^Free up/).click();
  await captureState(phone, 'storage-confirm');
  await closeSheet(phone);

  await phone.getButton('Back').click();
  await phone.setFreeBytes(400_000_000);
  await phone.setConnectionType('none');
  await phone.getText('Storage').click();
  await captureState(phone, 'storage-low-offline');
});
