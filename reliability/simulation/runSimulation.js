import * as fc from 'fast-check';

import { createJpeg } from '../support/media';
import { createAccounts, signIn } from './accountSteps';
import { checkInvariants } from './checkInvariants';
import { createHistory } from './createHistory';
import { createScheduler } from './createScheduler';
import { FAULT_STEPS } from './faultSteps';
import { SimulatedPhone } from './SimulatedPhone';
import { USER_STEPS } from './userSteps';

const PHONE_COUNT = 3;
const MAX_STEP_COUNT = 1_000;
const MAX_FAULT_STEP_COUNT = 15;
const STEP_DURATIONS_MS = [3_000, 3_000, 5_000, 30_000, 120_000];

const choiceArbitrary = fc.nat(9_999);
const nameArbitraries = Object.entries({ ...USER_STEPS, ...FAULT_STEPS }).map(
  ([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) }),
);
const stepArbitrary = fc.record({
  name: fc.oneof(...nameArbitraries),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  choice: choiceArbitrary,
  variant: choiceArbitrary,
  durationMs: fc.constantFrom(...STEP_DURATIONS_MS),
  /** Each picks one waiting request or reply to deliver after the step. */
  deliveries: fc.array(choiceArbitrary, { maxLength: 10 }),
});
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' });

const createWorld = async ({ server, settings }) => {
  const { admin, members, outsider } = await createAccounts(server);
  const scheduler = createScheduler();
  const world = {
    server,
    secretKey: settings.environment.SECRET_KEY,
    admin,
    members,
    outsider,
    accounts: [admin, ...members, outsider],
    scheduler,
    history: createHistory(),
    createPhoto: (sizeBytes) => scheduler.enqueueFileTask(() => createJpeg(sizeBytes)),
    stepIndex: 0,
    recoveries: [],
    /** Ends a lasting fault some steps later. */
    scheduleRecovery: (choice, runRecovery) => {
      const stepIndex = world.stepIndex + 1 + (choice % MAX_FAULT_STEP_COUNT);
      world.recoveries.push({ stepIndex, runRecovery });
    },
  };
  world.phones = world.accounts.slice(0, PHONE_COUNT).map((account) => {
    const phone = new SimulatedPhone(world);
    phone.accounts = [account];
    return phone;
  });
  return world;
};

const runStep = async (world, { name, phoneIndex, choice, variant, durationMs }) => {
  const phone = world.phones[phoneIndex];
  await phone.launchApp();
  if (!phone.session) await signIn(phone, phone.accounts[0]);
  const { session } = phone;
  if (!session) return;

  const step = { world, phone, session, choice, variant };
  if (name in USER_STEPS) await phone.startAction(() => USER_STEPS[name][1](step));
  else await FAULT_STEPS[name][1](step);
  phone.time.controls.advanceClock(durationMs);
};

const runSteps = async (world, steps) => {
  const { history, scheduler } = world;
  for (const [stepIndex, step] of steps.entries()) {
    world.stepIndex = stepIndex;
    history.trace.push(`step ${stepIndex}: ${step.name} on phone ${step.phoneIndex}`);
    for (const recovery of world.recoveries) {
      if (recovery.stepIndex !== stepIndex) continue;
      await recovery.runRecovery();
      await scheduler.runFileTasks();
    }
    await runStep(world, step);
    await scheduler.runFileTasks();
    for (const choice of step.deliveries) await scheduler.runNetworkTask(choice);
  }
};

/** Runs the steps that `seed` generates. Returns their history, with the error if a check failed. */
export const runSimulation = async (stack, { seed, shouldShrink }) => {
  const historiesBySteps = new Map();
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const world = await createWorld(stack);
    historiesBySteps.set(steps, world.history);
    try {
      await runSteps(world, steps);
      await checkInvariants(world);
    } finally {
      world.phones.forEach((phone) => phone.dispose());
    }
  });
  const options = { seed, numRuns: 1, unbiased: true, endOnFailure: !shouldShrink };
  const { counterexample, errorInstance } = await fc.check(property, options);
  const [steps] = counterexample ?? historiesBySteps.keys();
  return { history: historiesBySteps.get(steps), error: errorInstance };
};
