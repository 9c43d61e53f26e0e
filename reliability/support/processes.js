import { execFile } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { promisify } from 'node:util';

/** Resolves with {stdout, stderr}, and rejects if the program fails. */
export const runProgram = promisify(execFile);

export const isRunning = (child) => child.exitCode === null && child.signalCode === null;

export const stopProcess = async (child, signal = 'SIGTERM') => {
  if (!isRunning(child)) return;
  child.kill(signal);
  await once(child, 'exit');
};

/** Returns a process's current and highest resident memory. It needs Linux. */
export const readMemoryUsage = ({ pid }) => {
  const status = fs.readFileSync(`/proc/${pid}/status`, 'utf8');
  const readBytes = (name) => 1024 * Number(status.match(new RegExp(`${name}:\\s+(\\d+) kB`))[1]);
  return { residentBytes: readBytes('VmRSS'), peakBytes: readBytes('VmHWM') };
};

export const resetPeakMemory = ({ pid }) => fs.writeFileSync(`/proc/${pid}/clear_refs`, '5');

export const listChildPids = ({ pid }) =>
  fs.readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8').match(/\d+/g)?.map(Number) ?? [];

/** Sets a soft limit, such as `data` or `fsize`, on a running process. */
export const setResourceLimit = (pid, resourceName, limit) =>
  runProgram('prlimit', [`--pid=${pid}`, `--${resourceName}=${limit}:`]);
