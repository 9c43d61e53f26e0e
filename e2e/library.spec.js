import { uploadCapture } from '../dev/apiClient/captures';
import { createProject } from '../dev/apiClient/projects';
import { recordVoiceCaption, waitForUploadedCaptures } from './support/cameraSteps';
import { test as baseTest, expect } from './support/fixtures';
import { openStorage, searchLibrary, tagPhoto } from './support/librarySteps';
import { chooseProjectAction, getGridPhotos, openProject } from './support/projects';

const test = baseTest.extend({
  projectId: async ({ team }, provide) => provide((await createProject(team.admin)).id),
  captures: async ({ team, projectId }, provide) => {
    const captions = ['Cracked tile', 'Dégât au plafond', 'Loose gutter'];
    await provide(
      await Promise.all(
        captions.map((caption) => uploadCapture(team.admin, { projectId, caption })),
      ),
    );
  },
  openLibrary: async ({ openPhone, captures }, provide) =>
    provide(async (account) => {
      const phone = await openPhone({ account });
      await phone.openTab('Library');
      await expect(getGridPhotos(phone)).toHaveCount(captures.length);
      return phone;
    }),
});

const countLoadedImages = (phone) =>
  getGridPhotos(phone)
    .locator('img')
    .evaluateAll((images) => images.filter(({ naturalWidth }) => naturalWidth > 0).length);

test('acceptance check 5: a spoken caption is found in Library', async ({
  team,
  projectId,
  openPhone,
}) => {
  const phone = await openPhone({ account: team.member, settings: { lastProjectId: projectId } });
  await expect(phone.getButton(/^Project: /)).toBeVisible();
  await phone.getButton('Take photo').click();
  await waitForUploadedCaptures(team.member, { projectId, count: 1 });
  await recordVoiceCaption(phone);

  await phone.openTab('Library');
  await searchLibrary(phone, 'stain');

  await expect(phone.getText('stain')).toBeVisible({ timeout: 90_000 });
  await expect(getGridPhotos(phone)).toHaveAccessibleName(/water stain on ceiling/i);
});

test('a tag shows on a second phone with no refresh', async ({ team, openLibrary }) => {
  const [phone, viewerPhone] = await Promise.all([team.member, team.viewer].map(openLibrary));
  await searchLibrary(viewerPhone, 'mold');
  await expect(viewerPhone.getText('No photos match')).toBeVisible();

  await tagPhoto(phone, /Cracked tile/, 'Mold');

  await expect(viewerPhone.getButton(/Cracked tile, Mold/)).toBeVisible();
});

test("a teammate's upload shows with no refresh", async ({ team, projectId, openLibrary }) => {
  const phone = await openLibrary(team.viewer);

  await uploadCapture(team.member, { projectId });

  await expect(getGridPhotos(phone)).toHaveCount(4);
});

test('three spellings from two offline phones become one tag', async ({ team, openLibrary }) => {
  const phones = await Promise.all([team.member, team.admin].map(openLibrary));
  await Promise.all(phones.map((phone) => phone.setConnectionType('none')));
  await tagPhoto(phones[0], /Cracked tile/, 'Roof leak');
  await tagPhoto(phones[0], /plafond/, 'roof leak ');
  await tagPhoto(phones[1], /Loose gutter/, 'ROOF LEAK');

  await Promise.all(phones.map((phone) => phone.setConnectionType('wifi')));

  for (const phone of phones) {
    await searchLibrary(phone, 'leak');
    await expect(phone.getButton(/, roof leak, /i)).toHaveCount(3);
  }
  expect((await team.admin.api.get('/tags')).results).toHaveLength(1);
});

test('a photo of an archived project can be tagged from Library', async ({
  team,
  projectId,
  openLibrary,
}) => {
  await team.admin.api.patch(`/projects/${projectId}`, { status: 'archived' });
  const phone = await openLibrary(team.member);

  await tagPhoto(phone, /Loose gutter/, 'Warranty');

  await expect
    .poll(async () => (await team.admin.api.get('/library?search=warranty')).results)
    .toHaveLength(1);
});

test('offline, Library searches what the phone holds and says so', async ({
  team,
  openLibrary,
}) => {
  const phone = await openLibrary(team.member);
  await phone.setConnectionType('none');

  await searchLibrary(phone, 'oak degats');

  await expect(getGridPhotos(phone)).toHaveCount(1);
  await expect(phone.getText(phone.t('library.offline'))).toBeVisible();
});

test('thumbnails that were never viewed show offline after a restart', async ({
  team,
  captures,
  openPhone,
}) => {
  const phone = await openPhone({ account: team.member });
  const thumbnails = await Promise.all(
    captures.map(({ id }) =>
      team.member.api.downloadFile(`/captures/${id}/file?variant=thumbnail`),
    ),
  );
  const expectedSize = new RegExp(`^${Math.round(Buffer.concat(thumbnails).length / 1000)}\\sKB$`);
  await openStorage(phone);
  await expect(phone.getText(expectedSize).first()).toBeVisible();

  await phone.setConnectionType('none');
  await phone.restartApp();
  await openProject(phone);

  await expect.poll(() => countLoadedImages(phone)).toBe(captures.length);
});

test('a project that is kept offline downloads its previews', async ({
  team,
  captures,
  openPhone,
}) => {
  const phone = await openPhone({ account: team.viewer });
  await openProject(phone);
  await expect(getGridPhotos(phone)).toHaveCount(captures.length);

  await chooseProjectAction(phone, 'Keep offline');

  await phone.getButton('Back').click();
  await openStorage(phone);
  await expect(phone.getText(/^Ready offline/)).toBeVisible();
});
