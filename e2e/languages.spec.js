import { uploadCapture } from '../dev/apiClient/captures';
import { createProject } from '../dev/apiClient/projects';
import english from '../locales/en';
import spanish from '../locales/es';
import { expect, test } from './support/fixtures';
import { openProject } from './support/projects';

const listStrings = (tree) =>
  typeof tree === 'string' ? [tree] : Object.values(tree).flatMap(listStrings);

const SPANISH_STRINGS = new Set(listStrings(spanish));
const ENGLISH_ONLY_STRINGS = new Set(
  listStrings(english).filter((text) => !SPANISH_STRINGS.has(text)),
);

const expectNoEnglishLabel = async ({ page }) => {
  await expect(page.getByRole('progressbar', { name: spanish.common.loading })).toHaveCount(0);
  const labels = await page.evaluate(() =>
    [...document.querySelectorAll('body *')].flatMap((node) => [
      node.textContent,
      node.ariaLabel,
      node.placeholder,
    ]),
  );
  expect(labels.filter((label) => ENGLISH_ONLY_STRINGS.has(label))).toEqual([]);
};

const checkScreenBehindButton = async (phone, name, backLabel = spanish.common.back) => {
  await phone.getButton(name).click();
  await expect(phone.getButton(name)).toHaveCount(0);
  await expectNoEnglishLabel(phone);
  await phone.getButton(backLabel).click();
};

test('acceptance check 11: a phone set to Spanish shows Spanish labels', async ({
  team,
  openPhone,
}) => {
  const project = await createProject(team.admin);
  await uploadCapture(team.member, { projectId: project.id });
  const phone = await openPhone({ account: team.admin, language: 'es' });
  await expect(phone.getButton('Tomar foto')).toBeVisible();

  for (const tab of ['camera', 'library', 'uploads', 'projects', 'account']) {
    await phone.openTab(spanish.navigation[tab]);
    await expectNoEnglishLabel(phone);
  }
  const tileKeys = [
    'team.title',
    'checklists.templates.title',
    'tags.title',
    'exports.title',
    'trash.title',
    'account.settings',
  ];
  for (const key of tileKeys) await checkScreenBehindButton(phone, phone.t(key));

  await openProject(phone);
  for (const tab of Object.values(spanish.projects.tabs).reverse()) {
    await phone.openTab(tab);
    await expectNoEnglishLabel(phone);
  }
  await phone.getButton(/^Foto, /).click();
  await checkScreenBehindButton(phone, spanish.capture.actions.annotate, spanish.common.cancel);
});
