import path from 'node:path';

import { test } from '../fixtures';
import { DESKTOP_VIEWPORT, LANGUAGE_TAGS, SCREENSHOT_SIZES, VIEWPORTS } from '../variants';
import { checkAppAccessibility, checkPageAccessibility } from './accessibility';
import { saveScreenshot } from './screenshotFiles';
import { setTextScale } from './setTextScale';
import { takeStableScreenshot } from './takeStableScreenshot';

const VARIANTS = JSON.parse(process.env.SCREENSHOT_VARIANTS);

const applyAppearance = async (phone, { theme, language, viewport, textScale = 1 }) => {
  await phone.page.emulateMedia({ colorScheme: theme });
  // Chromium skips the change event if a render reads the media query before the next frame.
  await phone.page.evaluate(() => new Promise(requestAnimationFrame));
  await phone.page.setViewportSize(viewport);
  await setTextScale(phone.page, textScale);
  await phone.setLocale(LANGUAGE_TAGS[language]);
};

// Labels and contrast don't depend on language or size, so axe runs once per theme.
const isFirstOfTheme = (variant) =>
  variant === VARIANTS.find(({ theme }) => theme === variant.theme);

const getArea = () => path.parse(test.info().file).name;

/** Saves what the phone shows now in each selected variant, then restores its appearance. */
export const captureState = async (phone, state) => {
  const { page, theme, language } = phone;
  const originalAppearance = { theme, language, viewport: page.viewportSize() };
  // A stalled request would otherwise time out before the last variant of its loading state.
  await phone.setAbortsDeferred(true);
  for (const variant of VARIANTS) {
    const group = `${variant.theme}-${variant.language}-${variant.size}`;
    await applyAppearance(phone, { ...variant, ...SCREENSHOT_SIZES[variant.size] });
    saveScreenshot({ area: getArea(), group, state }, await takeStableScreenshot(page));
    if (isFirstOfTheme(variant)) {
      await checkAppAccessibility(page, `${state} (${group})`);
    }
  }
  await applyAppearance(phone, originalAppearance);
  await phone.setAbortsDeferred(false);
};

/** Saves a web page, such as the gallery or an email, at each width under its own language. */
export const capturePage = async (page, state) => {
  const originalViewport = page.viewportSize();
  const language = await page.locator('html').getAttribute('lang');
  for (const [size, viewport] of Object.entries({ ...VIEWPORTS, desktop: DESKTOP_VIEWPORT })) {
    const group = `web-${language}-${size}`;
    await page.setViewportSize(viewport);
    saveScreenshot({ area: getArea(), group, state }, await takeStableScreenshot(page));
  }
  await checkPageAccessibility(page, state);
  await page.setViewportSize(originalViewport);
};

/** Saves a JPEG that was rendered outside the browser, such as a page of a PDF. */
export const captureImage = (jpeg, state) =>
  saveScreenshot({ area: getArea(), group: 'images', state }, jpeg);
