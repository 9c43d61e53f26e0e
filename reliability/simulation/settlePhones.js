import { closeAccount } from '../../tools/actions/closeAccount';
import { completeSignIn } from '../../tools/actions/openAccount';

const LONGEST_BACK_OFF_MS = 3_600_000;
const PULL_INTERVAL_MS = 300_000;

/** Lets time pass on a working connection, with no help from the user. */
export const waitForSync = async ({ time, world }) => {
  await world.scheduler.runAllTasks();
  time.controls.setNowMs(time.clock.getNowMs() + LONGEST_BACK_OFF_MS);
  time.controls.advanceClock(PULL_INTERVAL_MS);
  await world.scheduler.runAllTasks();
};

/** Calls visitAccount(phone, account) with each account signed in on each phone that it has used. */
export const visitAccounts = async (world, visitAccount) => {
  for (const [phoneIndex, phone] of world.phones.entries()) {
    await phone.launchApp();
    const isSignedIn = (account) => account.id === phone.session?.userId;
    const accounts = [...phone.accounts].sort((a, b) => isSignedIn(b) - isSignedIn(a));
    for (const account of accounts) {
      world.history.trace.push(`account ${world.accounts.indexOf(account)} on phone ${phoneIndex}`);
      if (!isSignedIn(account)) {
        await phone.startAction(() => closeAccount(phone.runtime));
        await phone.startAction(() => completeSignIn(phone.runtime, account));
      }
      await visitAccount(phone, account);
    }
  }
};
