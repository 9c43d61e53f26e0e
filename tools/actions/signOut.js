import { postOtherDevicesSignOut, postSignOut } from '../api/auth';
import { ApiError } from '../api/errors';
import { closeAccount } from './closeAccount';

/** Signs this phone out, offline too. Unsent files stay queued for the account's next sign-in. */
export const signOut = async (runtime) => {
  const { session } = runtime.stores.account.getState();
  const refreshToken = session.authorizer.getRefreshToken();
  await closeAccount(runtime);
  try {
    await postSignOut(runtime.publicClient, { refreshToken });
  } catch (error) {
    // The only copy of refreshToken is already deleted, so a failed revocation needs no retry.
    if (!(error instanceof ApiError)) throw error;
  }
};

export const signOutOtherDevices = (session) => postOtherDevicesSignOut(session.client);
