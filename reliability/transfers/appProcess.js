// The app's sync code in a process of its own, which a test can measure and kill.
import { once } from 'node:events';

import { createNodeDevice } from '../../dev/fakes/node/createNodeDevice';
import { completeSignIn } from '../../tools/actions/openAccount';
import { startRuntime } from '../../tools/actions/startRuntime';
import { sendUntilEmpty } from './sendUntilEmpty';

const reportAndWait = (message) => {
  process.send(message);
  return once(process, 'message');
};

// fetch copies a Buffer body twice. As a stream, a chunk is in memory once, as it is on a phone.
const fetchWithoutCopies = (url, options) =>
  options.body instanceof Uint8Array
    ? fetch(url, { ...options, body: ReadableStream.from([options.body]), duplex: 'half' })
    : fetch(url, options);

const runApp = async ({ apiUrl, directory, signInReply }) => {
  const { services, controls } = createNodeDevice({ apiUrl, directory, fetch: fetchWithoutCopies });
  controls.setConnectionType('cellular');
  const runtime = await startRuntime(services);
  await completeSignIn(runtime, signInReply);
  const { session } = runtime.stores.account.getState();
  await session.sync.pullChanges();
  await reportAndWait('waitingForWifi');

  controls.setConnectionType('wifi');
  await sendUntilEmpty({ session, controls });
  await reportAndWait('queueEmpty');
};

runApp(JSON.parse(process.argv[2]));
