import { createMemoryServer } from '../memoryServer/createMemoryServer';
import { startMemoryListener } from '../memoryServer/startMemoryListener';
import { renderScenes } from '../scenes/renderScenes';
import { LOGINS } from '../seed/logins';
import { seedOnce } from '../seed/seedOnce';
import { createInbox, printMessage } from '../smtp/createInbox';
import { describeLogins, printSummary } from '../stack/printSummary';
import { checkPortsAreFree, getPreviewMetroProcess, startProcesses } from '../stack/processes';
import { getDevSettings, getLoopbackUrl } from '../stack/settings';
import { createMetroProxy, startPreviewServer } from '../stack/startPreviewServer';

const startDemo = async () => {
  const { ports } = getDevSettings();
  const inbox = createInbox({ onMessage: printMessage });
  const server = createMemoryServer({ apiUrl: getLoopbackUrl(ports.api), inbox });

  await checkPortsAreFree([ports.api, ports.preview, ports.previewMetro]);
  startProcesses([getPreviewMetroProcess({ ports })]);
  await startMemoryListener(server, ports.api);
  await renderScenes();
  await seedOnce(server);
  const appMiddleware = await createMetroProxy(ports.previewMetro);
  await startPreviewServer({ ports, appMiddleware, inbox, isDemo: true });

  printSummary({
    'Browser preview': `http://localhost:${ports.preview}`,
    ...describeLogins(LOGINS),
  });
};

startDemo();
