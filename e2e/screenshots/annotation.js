import { uploadCapture } from '../../dev/apiClient/captures';
import { createProject } from '../../dev/apiClient/projects';
import {
  addText,
  chooseOption,
  drawShape,
  getCanvas,
  openCapture,
  spreadFingers,
} from '../support/captureSteps';
import { expect, test } from '../support/fixtures';
import { captureState } from '../support/screenshots/capture';

test('annotate', async ({ team, openPhone }) => {
  const project = await createProject(team.member);
  await uploadCapture(team.member, { projectId: project.id, scene: 'ceiling-stain' });
  const phone = await openPhone({ account: team.member });
  await openCapture(phone);
  await phone.getButton('Mark up').click();
  await expect(getCanvas(phone)).toBeVisible();
  await captureState(phone, 'empty');

  await drawShape(phone, 'Circle', [-30, -110], [110, 0]);
  await drawShape(phone, 'Arrow', [-100, 70], [-25, -10]);
  await chooseOption(phone, 'Yellow');
  await drawShape(phone, 'Box', [50, 30], [150, 80]);
  await drawShape(phone, 'Draw', [-160, -90], [-140, -60], [-120, -100], [-90, -50]);
  await chooseOption(phone, 'Red');
  await addText(phone, 'Active leak', [-100, 90]);
  await captureState(phone, 'selected');

  await drawShape(phone, 'Text', [100, -60]);
  await expect(phone.getField('Text on the photo')).toBeVisible();
  await captureState(phone, 'text');
  await phone.getButton('Close').click();

  await phone.setConnectionType('none');
  await chooseOption(phone, 'Arrow');
  await spreadFingers(getCanvas(phone));
  await captureState(phone, 'offline and zoomed');

  await phone.getButton('Cancel').click();
  await captureState(phone, 'discard');
  await phone.getButton('Keep editing').click();

  await phone.getButton('Save').click();
  await phone.getButton('Back').click();
  await captureState(phone, 'thumbnail');
});

test('slow and failing phone database', async ({ team, project, openPhone }) => {
  await uploadCapture(team.member, { projectId: project.id, scene: 'ceiling-stain' });
  const phone = await openPhone({ account: team.member });
  await openCapture(phone);
  await phone.stallDatabaseReads('captures.id IN');
  await phone.getButton('Mark up').click();
  await captureState(phone, 'loading');

  await phone.failDatabaseReads('captures.id IN');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureState(phone, 'error');
});
