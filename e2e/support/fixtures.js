import { test as baseTest, expect } from '@playwright/test';

import { createProject } from '../../dev/apiClient/projects';
import { createTestTeam } from './accounts';
import { createPhone } from './phone';
import { djangoServer } from './server';
import { DESKTOP_VIEWPORT, LANGUAGE_TAGS, VIEWPORTS } from './variants';

const watchPageErrors = (page, onError) => {
  page.on('pageerror', (error) => onError(error.stack || error.message));
  // The fake crash reporter calls console.error. Chromium's log of a failed request has no args.
  page.on('console', (message) => {
    if (message.type() === 'error' && message.args().length > 0) {
      onError(message.text());
    }
  });
};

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

  project: async ({ team }, provide) => provide(await createProject(team.member)),

  /** Opens a page in a new browser context. An error in that page fails the test. */
  openPage: async ({ browser, expectedErrorPattern }, provide, testInfo) => {
    const pages = [];
    const errors = [];

    await provide(async (contextOptions) => {
      const context = await browser.newContext({ reducedMotion: 'reduce', ...contextOptions });
      const page = await context.newPage();
      watchPageErrors(page, (error) => errors.push(error));
      pages.push(page);
      return page;
    });

    if (testInfo.status !== testInfo.expectedStatus) {
      const openPages = pages.filter((page) => !page.isClosed());
      await Promise.all(
        openPages.map((page, index) => attachScreenshot(page, testInfo, `page-${index + 1}`)),
      );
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
