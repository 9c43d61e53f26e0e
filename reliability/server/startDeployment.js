import fs from 'node:fs';

import { createTestTeam } from '../../e2e/support/accounts';
import { createPrivateStack } from '../support/createPrivateStack';
import { listChildPids, setResourceLimit, stopProcess } from '../support/processes';
import { startLoad } from './startLoad';

/** Starts the four processes of docs/deployment.md on disk storage, and puts them under load. */
export const startDeployment = async () => {
  const stack = await createPrivateStack({ name: 'faults' });
  const { MEDIA_ROOT } = stack.settings.environment;
  const volumeDirectory = stack.createDirectory('volume');

  const linkMediaRoot = (target) => {
    fs.symlinkSync(target, `${MEDIA_ROOT}.next`);
    fs.renameSync(`${MEDIA_ROOT}.next`, MEDIA_ROOT);
  };
  linkMediaRoot(volumeDirectory);

  const startFunctions = {
    defaultWorker: () => stack.startWorker({ queues: 'default' }),
    slowWorker: () => stack.startWorker({ queues: 'slow' }),
    beat: () => stack.startBeat(),
    api: () => stack.startApi(),
  };
  const processes = {};
  for (const [name, start] of Object.entries(startFunctions)) processes[name] = await start();
  const team = await createTestTeam(stack.server);

  return {
    ...stack,
    team,
    processes,
    load: await startLoad(team),

    killAndRestart: async (name) => {
      await stopProcess(processes[name], 'SIGKILL');
      processes[name] = await startFunctions[name]();
    },

    /** Makes MEDIA_ROOT a regular file, so that every read and write fails. */
    breakStorage: () => {
      fs.writeFileSync(`${volumeDirectory}.broken`, '');
      linkMediaRoot(`${volumeDirectory}.broken`);
    },
    repairStorage: () => linkMediaRoot(volumeDirectory),

    /** As on a full disk, a write then fails part way, in the storage and in temporary files. */
    limitFileSize: async (limit) => {
      const { api, defaultWorker, slowWorker } = processes;
      for (const pid of [api.pid, ...[defaultWorker, slowWorker].flatMap(listChildPids)]) {
        await setResourceLimit(pid, 'fsize', limit);
      }
    },
  };
};
