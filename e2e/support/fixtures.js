import { test as baseTest, expect } from '@playwright/test';

import { createTestTeam } from './accounts';
import { createPhone } from './phone';
import { djangoServer } from './server';
import { DESKTOP_VIEWPORT, LANGUAGE_TAGS, VIEWPORTS } from './variants';

// The error boundary and background tasks catch their errors and hand them to the crash reporter.
const listReportedErrors = (page) =>
  page.evaluate(
    () =>
      window.deviceControls?.getRecordedErrors().map((error) => error.stack ?? `${error}`) ?? [],
  );

const attachScreenshot = async (page, testInfo, name) => {
  const path = testInfo.outputPath(`${name}.png`);
  await page.screenshot({ path });
  await testInfo.attach(name, { path });
};

export const test = baseTest.extend({
  server: djangoServer,

  /** A RegExp for the page errors that a test provokes on purpose. */
  expectedErrorPattern: [null, { option: true }],

  team: async ({ server }, provide) => provide(await createTestTeam(server)),

  /** Opens a page in a new browser context. An error in that page fails the test. */
  openPage: async ({ browser, expectedErrorPattern }, provide, testInfo) => {
    const pages = [];
    const errors = [];

    await provide(async (contextOptions) => {
      const context = await browser.newContext({ reducedMotion: 'reduce', ...contextOptions });
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack || error.message));
      pages.push(page);
      return page;
    });

    for (const [index, page] of pages.filter((openPage) => !openPage.isClosed()).entries()) {
      errors.push(...(await listReportedErrors(page)));
      if (testInfo.status !== testInfo.expectedStatus) {
        await attachScreenshot(page, testInfo, `page-${index + 1}`);
      }
    }
    await Promise.all(pages.map((page) => page.context().close()));
    expect(
      errors.filter((error) => !expectedErrorPattern?.test(error)),
      'page errors',
    ).toEqual([]);
  },

  openPhone: ({ openPage }, provide) =>
    provide(async ({ path = '/', beforeLaunch, ...options } = {}) => {
      const phone = await createPhone(openPage, options);
      await beforeLaunch?.(phone);
      await phone.openPath(path);
      return phone;
    }),

  /** Opens an outside recipient's private browser window. */
  openBrowser: ({ openPage }, provide) =>
    provide(({ language = 'en', viewport = DESKTOP_VIEWPORT, ...contextOptions } = {}) =>
      openPage({
        locale: LANGUAGE_TAGS[language],
        viewport: VIEWPORTS[viewport] ?? viewport,
        ...contextOptions,
      }),
    ),
});

export { expect };
