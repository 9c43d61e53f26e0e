import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { renderScenes } from '../../dev/scenes/renderScenes';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { E2E_PORT_OFFSET } from '../../dev/stack/settings';
import { serveWebExport, startPreviewServer } from '../../dev/stack/startPreviewServer';
import { WEB_EXPORT_DIRECTORY } from '../../dev/stack/webExport';
import { expect, test } from './fixtures';

test('the browser checks of the specification pass on the cluster', async ({ stack }) => {
  test.slow();
  const { ports } = stack.settings;
  await renderScenes();
  const appMiddleware = serveWebExport(WEB_EXPORT_DIRECTORY);
  await startPreviewServer({ ports, appMiddleware, inbox: stack.server.inbox });

  // Outside CI, the browser tests reuse the stack that they find on their ports.
  const runner = spawn('npm', ['run', 'test:e2e', '--', '--grep', 'acceptance check \\d'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, CI: '', PORT: ports.api - E2E_PORT_OFFSET },
    stdio: 'inherit',
  });
  const [exitCode] = await once(runner, 'exit');

  expect({ exitCode, serverErrors: stack.serverErrors }).toEqual({ exitCode: 0, serverErrors: [] });
});
