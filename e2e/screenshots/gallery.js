import fs from 'node:fs';
import path from 'node:path';

import { createAnnotation } from '../../dev/apiClient/annotations';
import { uploadCapture } from '../../dev/apiClient/captures';
import { createLink, revokeLink } from '../../dev/apiClient/links';
import { createProject } from '../../dev/apiClient/projects';
import { readScene, VIDEO_PATH } from '../../dev/scenes/sceneFiles';
import { test } from '../support/fixtures';
import { checkGalleryFile, createRoofProject, submitGalleryPassword } from '../support/gallery';
import { capturePage } from '../support/screenshots/capture';
import { LANGUAGE_TAGS } from '../support/variants';

const LOGO_PATH = path.join(__dirname, '../../assets/icon.png');
const MARKUP_TEXT = '<script> <b =1+1 ../x CON Façade "A" & Ñ 🏠';

for (const language of Object.keys(LANGUAGE_TAGS)) {
  test(`gallery by day in ${language}`, async ({ team: { admin, member }, openBrowser }) => {
    const { project } = await createRoofProject(member);
    await admin.api.uploadFile('/team/logo', fs.readFileSync(LOGO_PATH));
    const link = await createLink(member, {
      projectId: project.id,
      password: 'secret1',
      expiresAt: '2099-01-15T23:59:59-07:00',
    });
    const page = await openBrowser({ language });

    await page.goto(link.url);
    await capturePage(page, 'password');
    await submitGalleryPassword(page, 'incorrect');
    await page.getByRole('alert').waitFor();
    await capturePage(page, 'wrong-password');
    await submitGalleryPassword(page, 'secret1');
    await page.getByRole('figure').first().waitFor();
    await capturePage(page, 'by-day');
    await page.getByAltText('Front of the house').click();
    await page.getByRole('dialog').waitFor();
    await capturePage(page, 'viewer');

    await page.goto(`${link.url}/check`);
    await checkGalleryFile(page, readScene('gutter'));
    await page.locator('.result-match').waitFor();
    await capturePage(page, 'check-match');
    await checkGalleryFile(page, Buffer.from('other content'));
    await page.locator('.result-mismatch').waitFor();
    await capturePage(page, 'check-mismatch');
    await page.goto(`${link.url}/check?sha256=abc`);
    await capturePage(page, 'check-invalid');

    await revokeLink(member, link);
    await page.goto(link.url);
    await capturePage(page, 'unavailable');
  });

  test(`gallery by area in ${language}`, async ({ team: { member }, openBrowser }) => {
    const { id: projectId } = await createProject(member);
    const link = await createLink(member, { projectId });
    const addCapture = (fields) => uploadCapture(member, { projectId, area: 'Garage', ...fields });
    const page = await openBrowser({ language });

    await page.goto(link.url);
    await capturePage(page, 'empty');

    const before = await addCapture({ scene: 'roof-damage', caption: 'Missing shingles' });
    await addCapture({ scene: 'roof-new', caption: 'New roof', beforeCaptureId: before.id });
    await addCapture({ area: 'Street', kind: 'video', content: fs.readFileSync(VIDEO_PATH) });
    await page.reload();
    await capturePage(page, 'by-area');

    const { annotation } = await createAnnotation(member, { capture: before });
    await member.api.uploadFile(`/annotations/${annotation.id}/file`, readScene('roof-damage'));
    await page.reload();
    await page.locator('summary').click();
    await capturePage(page, 'download-menu');

    await member.api.patch(`/projects/${projectId}`, { name: MARKUP_TEXT });
    await addCapture({ caption: `${MARKUP_TEXT} `.repeat(20) });
    await page.reload();
    await capturePage(page, 'long-text');
    await page.getByAltText(MARKUP_TEXT).click();
    await page.getByRole('dialog').waitFor();
    await capturePage(page, 'viewer-long-text');
  });
}
