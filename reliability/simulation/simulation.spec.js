import fs from 'node:fs';
import path from 'node:path';

import { LOCAL_DIRECTORY } from '../../dev/stack/paths';
import { expect, test } from '../support/fixtures';
import { runSimulation } from './runSimulation';

// This seed gives about 400 steps, among which is every kind of fault.
const DEFAULT_SEED = 4;
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? DEFAULT_SEED);
const MIN_FAULT_COUNT = Number(process.env.SIMULATION_FAULT_COUNT ?? 1);
const IS_LONG_RUN = MIN_FAULT_COUNT > 1;
const TRACE_DIRECTORY = path.join(LOCAL_DIRECTORY, 'simulation');

const addCounts = (totals, counts) => {
  for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
};

const sumCounts = (counts) => Object.values(counts).reduce((sum, count) => sum + count, 0);

test('no capture is lost or leaked, whatever the faults', async ({ stack }) => {
  test.setTimeout(0);
  fs.mkdirSync(TRACE_DIRECTORY, { recursive: true });
  const shouldShrink = Boolean(process.env.SIMULATION_SHRINK);
  const faultCounts = {};
  const totals = {};
  const errorsBySeed = {};

  for (let seed = FIRST_SEED; sumCounts(faultCounts) < MIN_FAULT_COUNT; seed += 1) {
    const { history, error } = await runSimulation(stack, { seed, shouldShrink });
    const { shots, requestCount, trace } = history;
    fs.writeFileSync(path.join(TRACE_DIRECTORY, `seed-${seed}.log`), trace.join('\n'));
    addCounts(faultCounts, history.faultCounts);
    addCounts(totals, { runCount: 1, shotCount: shots.size, requestCount });
    if (error) errorsBySeed[seed] = error.stack;
    if (IS_LONG_RUN) console.log(`Seed ${seed}: ${error?.stack ?? 'passed'}`);
  }

  if (IS_LONG_RUN) console.log({ ...totals, faultCount: sumCounts(faultCounts), faultCounts });
  expect(errorsBySeed).toEqual({});
});
