import { createBrowserControls } from '../../dev/fakes/browser/browserState';
import { DEFAULT_DEVICE_STATE } from '../../dev/fakes/deviceState';
import { createTranslator } from '../../tools/i18n/createTranslator';
import { PREVIEW_URL } from './server';
import { LANGUAGE_TAGS, VIEWPORTS } from './variants';

const buildStorageState = ({ account, settings }) => {
  const valuesByKey = {
    // The app follows the phone's theme, so that a test can switch it without opening Settings.
    'settings:settings': { theme: 'system', ...settings },
    ...(account && {
      'settings:profile': { user: account.user, teamId: account.teamId },
      'secure:tokens': {
        userId: account.id,
        accessToken: account.accessToken,
        refreshToken: account.refreshToken,
      },
    }),
  };
  const localStorage = Object.entries(valuesByKey).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
};

/** The functions of window.deviceControls, callable from a test. */
const createRemoteControls = (page) =>
  Object.fromEntries(
    Object.keys(createBrowserControls({})).map((name) => [
      name,
      (...args) =>
        page.evaluate((call) => window.deviceControls[call.name](...call.args), { name, args }),
    ]),
  );

const interceptRequests = async (page, pathPrefix, handleRoute) => {
  const matchesUrl = (url) => url.href.startsWith(`${PREVIEW_URL}/api${pathPrefix}`);
  await page.context().route(matchesUrl, handleRoute);
};

/** Installs the app on a fake phone: a browser context with its own storage and device state. */
export const createPhone = async (
  openPage,
  {
    account,
    settings,
    connection = 'wifi',
    position = null,
    permissions,
    language = 'en',
    theme = 'dark',
    viewport = 'phone',
  },
) => {
  const page = await openPage({
    storageState: buildStorageState({ account, settings }),
    locale: LANGUAGE_TAGS[language],
    colorScheme: theme,
    viewport: VIEWPORTS[viewport] ?? viewport,
  });
  await page.addInitScript((initialDeviceState) => Object.assign(window, { initialDeviceState }), {
    connectionType: connection,
    position,
    permissions: { ...DEFAULT_DEVICE_STATE.permissions, ...permissions },
  });

  const { t } = createTranslator({ languageSetting: language, deviceLocale: {} });
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true });

  const openPath = async (path) => {
    const url = new URL(path, PREVIEW_URL);
    url.searchParams.set('frame', 'none');
    await page.goto(url.href);
    await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
  };

  return {
    ...createRemoteControls(page),
    page,
    language,
    theme,
    t,
    openPath,
    restartApp: async () => {
      // Leaving the origin first ends the SQLite worker, which holds a lock on the database file.
      await page.goto('about:blank');
      await openPath('/');
    },
    getButton: (name) => getByRole('button', name),
    getField: (name) => getByRole('textbox', name).or(getByRole('searchbox', name)),
    getText: (text) =>
      page
        .getByText(text, { exact: true })
        .and(page.locator(':visible:not([aria-hidden="true"] *)')),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    stallRequests: (pathPrefix) => interceptRequests(page, pathPrefix, () => {}),
    failRequests: (pathPrefix, { status = 500, code = 'server_error' } = {}) =>
      interceptRequests(page, pathPrefix, (route) =>
        route.fulfill({ status, json: { code, message: 'Injected by failRequests' } }),
      ),
    restoreRequests: () => page.context().unrouteAll({ behavior: 'ignoreErrors' }),
  };
};
