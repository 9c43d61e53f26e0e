import fs from 'node:fs';
import path from 'node:path';

import { renderScenes } from '../scenes/renderScenes';
import { createInbox } from '../smtp/createInbox';
import { createDatabase, runPython } from '../stack/commands';
import { DEV_DIRECTORY } from '../stack/paths';
import { checkPortsAreFree } from '../stack/processes';
import { getE2eSettings } from '../stack/settings';
import { serveWebExport, startPreviewServer } from '../stack/startPreviewServer';
import { startServer } from '../stack/startServer';
import { WEB_EXPORT_DIRECTORY } from '../stack/webExport';

const eraseData = (settings) => {
  // createDatabase runs first because it reports an unreachable PostgreSQL or Redis in one line.
  createDatabase(settings);
  runPython([path.join(DEV_DIRECTORY, 'stack/drop_database.py')], settings);
  fs.rmSync(settings.dataDirectory, { recursive: true, force: true });
};

const startE2eStack = async () => {
  const settings = getE2eSettings();
  const { ports, environment } = settings;
  // The database is thrown away, so a commit need not wait for the disk.
  environment.PGOPTIONS = '-c synchronous_commit=off';
  const inbox = createInbox();

  await checkPortsAreFree([ports.api, ports.preview, ports.smtp]);
  eraseData(settings);
  await renderScenes();
  await startServer({ settings, inbox });
  await startPreviewServer({ ports, appMiddleware: serveWebExport(WEB_EXPORT_DIRECTORY), inbox });
  console.log(`The test stack is ready on port ${ports.preview}.`);
};

startE2eStack();
