import { expect } from './fixtures';
import { openProject } from './projects';

const DRAG_STEP_COUNT = 4;

export const getGridCaptures = (phone) => phone.getButton(/^(Photo|Video), /);

/** Opens a project's newest capture, or the one at `index` of its grid. */
export const openCapture = async (phone, { title, index = 0 } = {}) => {
  await openProject(phone, title);
  await getGridCaptures(phone).nth(index).click();
  await expect(getViewer(phone)).toBeVisible();
};

export const getViewer = (phone) => phone.page.getByTestId('capture-viewer');

export const getCanvas = (phone) => phone.page.getByRole('img', { name: 'Photo to mark up' });

/** Drags through points, each [dx, dy] from the center of locator. One point is a tap. */
export const dragAcross = async (locator, points) => {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const [start, ...rest] = points.map(([dx, dy]) => [x + width / 2 + dx, y + height / 2 + dy]);
  await mouse.move(...start);
  await mouse.down();
  for (const point of rest) await mouse.move(...point, { steps: DRAG_STEP_COUNT });
  await mouse.up();
};

/**
 * Moves two fingers through offsetPairs, each their distances right of the center of locator.
 * Playwright's own touchscreen has only one finger.
 */
export const moveTwoFingers = async (locator, [firstPair, ...offsetPairs]) => {
  const page = locator.page();
  const devTools = await page.context().newCDPSession(page);
  const { x, y, width, height } = await locator.boundingBox();
  const sendTouches = (type, offsets) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({
        id,
        x: x + width / 2 + offset,
        y: y + height / 2,
      })),
    });

  await sendTouches('touchStart', firstPair);
  for (const offsets of offsetPairs) await sendTouches('touchMove', offsets);
  await sendTouches('touchEnd', []);
};

export const spreadFingers = (locator) =>
  moveTwoFingers(
    locator,
    [20, 30, 40, 60, 90, 120, 150].map((offset) => [-offset, offset]),
  );

export const chooseOption = (phone, name) => phone.page.getByRole('radio', { name }).click();

export const drawShape = async (phone, tool, ...points) => {
  await chooseOption(phone, tool);
  await dragAcross(getCanvas(phone), points);
};

export const addText = async (phone, text, point) => {
  await drawShape(phone, 'Text', point);
  await phone.getField('Text on the photo').fill(text);
  await phone.getButton('Done').click();
  await expect(phone.page.locator('[role="dialog"]')).toHaveCount(0);
};

export const typeCaption = async (phone, text) => {
  await phone.getButton(/^(Type a caption|Edit the caption)$/).click();
  await phone.getField('Caption').fill(text);
  await phone.getButton('Save').click();
  await expect(phone.getField('Caption')).toBeHidden();
};

export const recordCaption = async (phone) => {
  await phone.getButton('Record a voice caption').click();
  await expect(phone.page.getByRole('timer')).toHaveText(/0:0[1-9]/);
  await phone.getButton('Save the voice caption').click();
};
