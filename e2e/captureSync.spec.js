import { expect, test } from './support/captureFixtures';
import {
  drawShape,
  getGridCaptures,
  openCapture,
  recordCaption,
  typeCaption,
} from './support/captureSteps';
import { openProject } from './support/projects';

const TRANSCRIPTION_TIMEOUT_MS = 90_000;

test('a photo, caption, annotation and deletion show on a second phone with no refresh', async ({
  team,
  project,
  openPhone,
}) => {
  const phone = await openPhone({ account: team.member });
  const secondPhone = await openPhone({ account: team.viewer });
  await openProject(secondPhone, project.address);
  await expect(phone.getText('Most recent job')).toBeVisible();

  await test.step('photo', async () => {
    await phone.getButton('Take photo').click();
    // The first photo becomes the cover, which moves the grid down.
    await expect(secondPhone.getText(`${project.name} · 1 photo`)).toBeVisible();
    await getGridCaptures(secondPhone).click();
  });
  await test.step('caption', async () => {
    await phone.getButton('Last shot').click();
    await typeCaption(phone, 'Cracked flashing');
    await expect(secondPhone.getText('Cracked flashing')).toBeVisible();
  });
  await test.step('annotation', async () => {
    await phone.getButton('Open full screen').click();
    await phone.getButton('Mark up').click();
    await drawShape(phone, 'Arrow', [-80, 80], [20, -20]);
    await phone.getButton('Save').click();
    await expect(secondPhone.getButton('Show original')).toBeVisible();
  });
  await test.step('deletion', async () => {
    await phone.getButton('Delete').click();
    await expect(secondPhone.getText('This photo is no longer here')).toBeVisible();
  });
});

test('two phones that edit one capture offline end up the same', async ({
  team,
  addCapture,
  openPhone,
}) => {
  const capture = await addCapture();
  const phones = [
    await openPhone({ account: team.member }),
    await openPhone({ account: team.admin }),
  ];
  for (const phone of phones) {
    await openCapture(phone);
    await phone.setConnectionType('none');
  }
  const [firstPhone, secondPhone] = phones;
  await typeCaption(firstPhone, 'First caption');
  await firstPhone.getButton('Set the area').click();
  await firstPhone.getButton('Attic').click();
  await typeCaption(secondPhone, 'Second caption');
  await secondPhone.page.getByRole('switch', { name: 'Team only' }).click();

  await firstPhone.setConnectionType('wifi');
  await expect
    .poll(() => team.viewer.api.get(`/captures/${capture.id}`))
    .toMatchObject({ area: 'Attic' });
  await secondPhone.setConnectionType('wifi');

  for (const phone of phones) {
    await expect(phone.getText('Second caption')).toBeVisible();
    await expect(phone.getButton('Attic')).toBeVisible();
    await expect(phone.page.getByRole('switch', { name: 'Team only' })).toBeChecked();
  }
});

test('a late transcript does not overwrite a typed caption', async ({
  team,
  addCapture,
  openPhone,
}) => {
  const capture = await addCapture();
  const phone = await openPhone({ account: team.member, connection: 'cellular' });
  await openCapture(phone);
  await recordCaption(phone);
  await expect(phone.getText(/once you’re on Wi-Fi/)).toBeVisible();
  await typeCaption(phone, 'Typed by hand');

  await phone.setConnectionType('wifi');

  await expect(phone.getText('water stain on ceiling')).toBeVisible({
    timeout: TRANSCRIPTION_TIMEOUT_MS,
  });
  await expect(phone.getText('Typed by hand')).toBeVisible();
  expect((await team.viewer.api.get(`/captures/${capture.id}`)).caption).toBe('Typed by hand');
});
