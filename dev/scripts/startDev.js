import { renderScenes } from '../scenes/renderScenes';
import { LOGINS } from '../seed/logins';
import { seedOnce } from '../seed/seedOnce';
import { createInbox, printMessage } from '../smtp/createInbox';
import { describeLogins, printSummary } from '../stack/printSummary';
import {
  checkPortsAreFree,
  getPhoneMetroProcess,
  getPreviewMetroProcess,
} from '../stack/processes';
import { getDevSettings } from '../stack/settings';
import { createMetroProxy, startPreviewServer } from '../stack/startPreviewServer';
import { startServer } from '../stack/startServer';

const startDev = async () => {
  const settings = getDevSettings();
  const { ports, environment } = settings;
  const inbox = createInbox({ onMessage: printMessage });

  await checkPortsAreFree([ports.api, ports.preview, ports.phoneMetro, ports.previewMetro]);
  const apiUrl = await startServer({
    settings,
    inbox,
    otherProcesses: [getPhoneMetroProcess(settings), getPreviewMetroProcess(settings)],
  });
  await renderScenes();
  if (settings.usesFakeSmtp) {
    await seedOnce({ apiUrl, inbox });
  } else {
    console.log('EMAIL_URL is set, so the seed cannot read its sign-in codes and is skipped.');
  }
  const appMiddleware = await createMetroProxy(ports.previewMetro);
  await startPreviewServer({ ports, appMiddleware, inbox });

  printSummary({
    'Browser preview': `http://localhost:${ports.preview}`,
    'Metro for a phone': `http://${new URL(environment.PUBLIC_URL).hostname}:${ports.phoneMetro}`,
    API: environment.PUBLIC_URL,
    ...describeLogins(LOGINS),
  });
};

startDev();
