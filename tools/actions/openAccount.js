import { buildTeamHeaders, createAuthorizer } from '../api/authorizer';
import { createHttpClient } from '../api/client';
import { openDatabase } from '../database/connection';
import { getAccountPaths } from '../domain/accountPaths';
import { createSyncEngine } from '../sync/createSyncEngine';
import { startSyncTriggers } from '../sync/startSyncTriggers';
import { closeRejectedAccount } from './closeAccount';
import { maintainLocalFiles } from './maintainLocalFiles';
import { excludeCachedCameraFiles, recoverInterruptedSaves } from './recoverInterruptedSaves';
import { saveProfile, saveTokens } from './savedAccount';
import { buildProfileState, refreshAccount } from './updateAccount';

const createAccountAuthorizer = (runtime, { tokens, user, signal }) =>
  createAuthorizer({
    publicClient: runtime.publicClient,
    tokens,
    onRefreshed: async (refreshedTokens) => {
      if (signal.aborted) return;
      runtime.stores.account.setState({ accessToken: refreshedTokens.accessToken });
      await saveTokens(runtime.services, { userId: user.id, ...refreshedTokens });
    },
    onRefreshRejected: (error) => {
      if (signal.aborted) return;
      closeRejectedAccount(runtime, error).catch(runtime.services.crashReporter.recordError);
    },
  });

// Everything that belongs to one user is held by this object, so that work in flight at sign-out
// can't reach the next user's token, database or directory.
const createAccount = async (runtime, { tokens, user }) => {
  const { services, stores } = runtime;
  const controller = new AbortController();
  const { signal } = controller;
  const authorizer = createAccountAuthorizer(runtime, { tokens, user, signal });
  const paths = getAccountPaths(user);
  const account = {
    ...paths,
    userId: user.id,
    services,
    stores,
    signal,
    abortWork: () => controller.abort(),
    reportError: (error) => {
      if (!signal.aborted) services.crashReporter.recordError(error);
    },
    authorizer,
    createClient: (teamId, headers, requestSignal = signal) =>
      createHttpClient(services, {
        sendAuthorized: authorizer.sendAuthorized,
        headers: { ...buildTeamHeaders(teamId), ...headers },
        signal: requestSignal,
      }),
    database: await openDatabase(services.database, paths.databaseName),
  };
  const sync = createSyncEngine(account, { refreshAccount: () => refreshAccount(runtime) });
  return { ...account, sync };
};

/** Opens an account's local data and starts its sync. Nothing here waits for the network. */
export const openAccount = async (runtime, { tokens, user, teamId }) => {
  const account = await createAccount(runtime, { tokens, user });
  await recoverInterruptedSaves(account).catch(account.reportError);
  runtime.stores.account.setState({
    status: 'signedIn',
    accessToken: tokens.accessToken,
    expiredEmail: null,
    ...buildProfileState(account, user, teamId),
  });
  startSyncTriggers(account);
  maintainLocalFiles(account).catch(account.reportError);
};

/** Takes the reply of a sign-in route. */
export const completeSignIn = async (runtime, { accessToken, refreshToken, user }) => {
  const tokens = { accessToken, refreshToken };
  await excludeCachedCameraFiles(runtime.services);
  await saveTokens(runtime.services, { userId: user.id, ...tokens });
  await saveProfile(runtime.services, { user, teamId: null });
  await openAccount(runtime, { tokens, user, teamId: null });
};
