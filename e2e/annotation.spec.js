import sharp from 'sharp';

import { buildLayer, createAnnotation } from '../dev/apiClient/annotations';
import { readScene } from '../dev/scenes/sceneFiles';
import { fitSize } from '../tools/domain/geometry';
import { waitForUploadedCaptures } from './support/cameraSteps';
import { expect, test } from './support/captureFixtures';
import {
  addText,
  dragAcross,
  drawShape,
  getCanvas,
  getGridCaptures,
  moveTwoFingers,
  openCapture,
  spreadFingers,
} from './support/captureSteps';
import { openProject } from './support/projects';

const FLATTEN_TIMEOUT_MS = 90_000;
const COMPARISON_EDGE_PX = 128;
const CHANNEL_TOLERANCE = 48;

const readPixels = (image) =>
  sharp(image)
    .autoOrient()
    .resize(COMPARISON_EDGE_PX, COMPARISON_EDGE_PX, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();

/** Returns the share of color samples that differ between two images scaled to one size. */
const computeMismatch = async (...images) => {
  const [first, second] = await Promise.all(images.map(readPixels));
  const mismatches = first.filter(
    (sample, index) => Math.abs(sample - second[index]) > CHANNEL_TOLERANCE,
  );
  return mismatches.length / first.length;
};

const screenshotPhoto = async (phone, photoSize) => {
  const canvas = await getCanvas(phone).boundingBox();
  const size = fitSize(photoSize, canvas);
  const x = canvas.x + (canvas.width - size.width) / 2;
  const y = canvas.y + (canvas.height - size.height) / 2;
  return phone.page.screenshot({ clip: { x, y, ...size } });
};

const downloadFlattenedCopy = async ({ api }, { id }) => {
  await expect
    .poll(() => api.get(`/captures/${id}`), { timeout: FLATTEN_TIMEOUT_MS })
    .toMatchObject({ annotation: { uploadState: 'uploaded' } });
  return api.downloadFile(`/captures/${id}/file?variant=annotated`);
};

const fetchShapes = async ({ api }, { id }) =>
  (await api.get(`/captures/${id}`)).annotation?.layer.shapes;

const openEditor = async (phone) => {
  await openCapture(phone);
  await phone.getButton('Mark up').click();
};

const PHOTOS = {
  portrait: { width: 1200, height: 1600, orientation: 1, expected: { width: 1200, height: 1600 } },
  landscape: { width: 3900, height: 2600, orientation: 1, expected: { width: 3072, height: 2048 } },
  'EXIF-rotated': {
    width: 1600,
    height: 1200,
    orientation: 6,
    expected: { width: 1200, height: 1600 },
  },
};

for (const [name, { width, height, orientation, expected }] of Object.entries(PHOTOS)) {
  test(`the flattened copy matches the editor: ${name}`, async ({
    team,
    addCapture,
    openPhone,
  }) => {
    const content = await sharp(readScene('house-front'))
      .resize(width, height)
      .withMetadata({ orientation })
      .toBuffer();
    const capture = await addCapture({ content });
    const phone = await openPhone({ account: team.member });
    await openEditor(phone);
    await addText(phone, 'Active leak', [-100, 100]);
    await drawShape(phone, 'Circle', [-30, -110], [110, 0]);
    await drawShape(phone, 'Arrow', [-100, 60], [-25, -10]);
    await drawShape(phone, 'Box', [50, 30], [150, 80]);
    await drawShape(phone, 'Draw', [-160, -90], [-140, -60], [-120, -100]);
    const editorImage = await screenshotPhoto(phone, expected);

    await phone.getButton('Save').click();

    const flattenedCopy = await downloadFlattenedCopy(team.viewer, capture);
    expect(await sharp(flattenedCopy).metadata()).toMatchObject(expected);
    expect(await computeMismatch(flattenedCopy, editorImage)).toBeLessThan(0.002);
    expect(await computeMismatch(flattenedCopy, content)).toBeGreaterThan(0.01);
    expect(
      (await team.viewer.api.downloadFile(`/captures/${capture.id}/file`)).equals(content),
    ).toBe(true);
  });
}

test('a layer saved without the photo is flattened on Wi-Fi, after a restart', async ({
  team,
  addCapture,
  openPhone,
}) => {
  const capture = await addCapture();
  const phone = await openPhone({ account: team.admin, connection: 'cellular' });
  const requestUrls = [];
  phone.page.on('request', (request) => requestUrls.push(request.url()));
  await openEditor(phone);
  await drawShape(phone, 'Arrow', [-80, 80], [20, -20]);
  await phone.getButton('Save').click();
  await expect
    .poll(() => team.viewer.api.get(`/captures/${capture.id}`))
    .toMatchObject({ annotation: { uploadState: 'pending' } });
  await phone.restartApp();
  expect(requestUrls.filter((url) => url.includes('variant=jpeg'))).toEqual([]);

  await phone.setConnectionType('wifi');

  const { width } = await sharp(await downloadFlattenedCopy(team.viewer, capture)).metadata();
  expect(width).toBe(capture.width);
});

test('a photo taken and annotated offline shows its markup at once, and uploads later', async ({
  team,
  project,
  openPhone,
}) => {
  const phone = await openPhone({ account: team.member });
  await expect(phone.getText('Most recent job')).toBeVisible();
  await phone.setConnectionType('none');
  await phone.getButton('Take photo').click();
  await expect(phone.getButton('Last shot')).toBeVisible();
  await openEditor(phone);
  await drawShape(phone, 'Circle', [-80, 80], [20, -20]);
  await phone.getButton('Save').click();
  await expect(phone.getButton('Show original')).toBeVisible();
  await phone.restartApp();
  await openProject(phone);
  await expect(getGridCaptures(phone).getByTestId('shape-circle')).toBeVisible();

  await phone.setConnectionType('wifi');

  const [capture] = await waitForUploadedCaptures(team.viewer, { projectId: project.id, count: 1 });
  const { width } = await sharp(await downloadFlattenedCopy(team.viewer, capture)).metadata();
  expect(width).toBe(capture.width);
});

test('another phone moves one shape of a saved layer and deletes another', async ({
  team,
  addCapture,
  openPhone,
}) => {
  const capture = await addCapture();
  const layer = buildLayer(capture);
  await createAnnotation(team.member, { capture, layer });
  const phone = await openPhone({ account: team.admin });
  await openEditor(phone);
  const { width, height } = fitSize(capture, await getCanvas(phone).boundingBox());
  const circleCenter = [0.05 * width, -0.18 * height];

  await dragAcross(getCanvas(phone), [circleCenter]);
  await dragAcross(getCanvas(phone), [circleCenter, [0.05 * width, 0]]);
  await dragAcross(getCanvas(phone), [[-0.26 * width, 0.28 * height]]);
  await phone.getButton('Delete').click();
  await phone.getButton('Save').click();

  await expect
    .poll(() => fetchShapes(team.viewer, capture))
    .toMatchObject([{ type: 'circle' }, layer.shapes[1]]);
  const [movedCircle] = await fetchShapes(team.viewer, capture);
  expect(movedCircle.points[0][1] / capture.height).toBeCloseTo(0.15 + 0.18, 1);
});

test.describe('after a pinch in the editor', () => {
  let phone;
  const getShapeBox = (type) => phone.page.getByTestId(`shape-${type}`).boundingBox();
  const getCenterX = ({ x, width }) => x + width / 2;

  test.beforeEach(async ({ team, addCapture, openPhone }) => {
    await addCapture();
    phone = await openPhone({ account: team.member });
    await openEditor(phone);
    await drawShape(phone, 'Circle', [-20, -20], [20, 20]);
    await spreadFingers(getCanvas(phone));
  });

  test('a shape is enlarged', async () => {
    await expect.poll(async () => (await getShapeBox('circle')).width).toBeGreaterThan(100);
  });

  test('a new shape appears under the finger', async () => {
    const canvasCenterX = getCenterX(await getCanvas(phone).boundingBox());

    await drawShape(phone, 'Box', [60, 0], [140, 80]);

    expect(getCenterX(await getShapeBox('rectangle'))).toBeCloseTo(canvasCenterX + 100, 0);
  });

  test('two fingers move the photo', async () => {
    const { x: initialX } = await getShapeBox('circle');

    await moveTwoFingers(
      getCanvas(phone),
      [0, 25, 50, 75, 100].map((offset) => [offset - 40, offset + 40]),
    );

    await expect.poll(async () => (await getShapeBox('circle')).x).toBeGreaterThan(initialX + 40);
  });
});
