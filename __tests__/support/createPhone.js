import { createNodeDevice } from '../../dev/fakes/node/createNodeDevice';
import { completeSignIn } from '../../tools/actions/openAccount';
import { saveCapture } from '../../tools/actions/saveCapture';
import { getRuntime } from '../../tools/actions/startRuntime';

/**
 * Starts the app's real runtime on a fake phone with a fresh database, on Wi-Fi. With `account`, it
 * signs in and finishes its first pull.
 */
export const createPhone = async ({
  account,
  server = account.server,
  extendServices,
  ...deviceOptions
}) => {
  const requests = [];
  let interceptRequest = (request, forwardRequest) => forwardRequest();

  const fetch = async (url, options) => {
    const request = { ...options, path: url.slice(server.apiUrl.length) };
    requests.push(request);
    return interceptRequest(request, () => server.fetch(url, options));
  };
  const device = createNodeDevice({ ...server, fetch, ...deviceOptions });
  const { controls } = device;
  const launchRuntime = () => getRuntime({ ...device.services, ...extendServices?.(device) });

  const phone = {
    controls,
    requests,
    dispose: device.dispose,
    runtime: await launchRuntime(),
    get session() {
      return phone.runtime.stores.account.getState().session;
    },
    /** Routes each later request through interceptor(request, forwardRequest). */
    interceptRequests: (interceptor) => {
      interceptRequest = interceptor;
    },
    stopIntercepting: () => phone.interceptRequests((request, forwardRequest) => forwardRequest()),
    runQuery: (query, params) =>
      query(phone.session.database, { teamId: phone.session.teamId, ...params }),
    /** Sends all that is due, then pulls. */
    finishSync: async () => {
      const { sync } = phone.session;
      await sync.flushQueues();
      await sync.pullChanges();
    },
    syncOnWifi: () => {
      controls.setConnectionType('wifi');
      return phone.finishSync();
    },
    restartApp: async () => {
      controls.terminateApp();
      phone.runtime = await launchRuntime();
    },
    takePhoto: ({ content, ...fields }) =>
      saveCapture(phone.session, {
        ...fields,
        createFile: async () => ({ uri: await controls.writeCameraFile({ content }) }),
      }),
  };

  if (account) {
    await completeSignIn(phone.runtime, account);
    await phone.finishSync();
  }
  return phone;
};
