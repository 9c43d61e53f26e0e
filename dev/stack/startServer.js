import { startSmtpServer } from '../smtp/startSmtpServer';
import { prepareDatabase } from './commands';
import { checkPortsAreFree, getServerProcesses, startProcesses } from './processes';
import { getLoopbackUrl } from './settings';
import { waitForUrl } from './waitUntil';

/** Migrates the database, starts SMTP, the API and the workers, and resolves with the API's URL. */
export const startServer = async ({ settings, inbox, otherProcesses = [] }) => {
  prepareDatabase(settings);
  if (settings.usesFakeSmtp) {
    await checkPortsAreFree([settings.ports.smtp]);
    await startSmtpServer({ port: settings.ports.smtp, inbox });
  }
  startProcesses([...getServerProcesses(settings), ...otherProcesses]);
  const apiUrl = getLoopbackUrl(settings.ports.api);
  await waitForUrl(`${apiUrl}/health`);
  return apiUrl;
};
