import { JPEG_QUALITY } from './screenshotFiles';

const POLL_OPTIONS = { intervalMs: 100, maxCount: 12 };

// Runs in the page. Comparing markup takes a fraction of the CPU of comparing screenshots.
const waitForStableDocument = async ({ intervalMs, maxCount }) => {
  const isLoading = (image) =>
    !image.complete &&
    image.checkVisibility() &&
    image.getBoundingClientRect().top < window.innerHeight;

  let previousHtml;
  for (let count = 0; count < maxCount; count++) {
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, intervalMs)));
    const html = document.body.innerHTML;
    if (html === previousHtml && ![...document.images].some(isLoading)) return;
    previousHtml = html;
  }
};

/** Resolves with a JPEG once the page has stopped changing, or after POLL_OPTIONS.maxCount polls. */
export const takeStableScreenshot = async (page) => {
  await page.evaluate(waitForStableDocument, POLL_OPTIONS);
  return page.screenshot({ animations: 'disabled', type: 'jpeg', quality: JPEG_QUALITY });
};
