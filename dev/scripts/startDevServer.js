import { createInbox, printMessage } from '../smtp/createInbox';
import { printSummary } from '../stack/printSummary';
import { checkPortsAreFree } from '../stack/processes';
import { getDevSettings } from '../stack/settings';
import { startServer } from '../stack/startServer';

const startDevServer = async () => {
  const settings = getDevSettings();
  await checkPortsAreFree([settings.ports.api]);
  await startServer({ settings, inbox: createInbox({ onMessage: printMessage }) });
  printSummary({ API: settings.environment.PUBLIC_URL });
};

startDevServer();
