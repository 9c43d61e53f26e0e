import { setTimeout as sleep } from 'node:timers/promises';

const COMPARISON_INTERVAL_MS = 200;
const MAX_COMPARISON_COUNT = 6;
const SCREENSHOT_OPTIONS = { animations: 'disabled' };

/** Resolves with a PNG once two in a row are equal, or with the last one if an animation repeats. */
export const takeStableScreenshot = async (page) => {
  let screenshot = await page.screenshot(SCREENSHOT_OPTIONS);
  for (let count = 0; count < MAX_COMPARISON_COUNT; count++) {
    const previousScreenshot = screenshot;
    await sleep(COMPARISON_INTERVAL_MS);
    screenshot = await page.screenshot(SCREENSHOT_OPTIONS);
    if (screenshot.equals(previousScreenshot)) {
      break;
    }
  }
  return screenshot;
};
