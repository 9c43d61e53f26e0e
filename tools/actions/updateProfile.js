import { patchCurrentUser, putPassword } from '../api/me';
import { refreshAccount, setAccountUser } from './updateAccount';

/** fields may hold displayName and locale. */
export const updateProfile = async (runtime, fields) => {
  const { session } = runtime.stores.account.getState();
  await setAccountUser(runtime, await patchCurrentUser(session.client, fields));
};

export const setPassword = async (runtime, { password }) => {
  const { session } = runtime.stores.account.getState();
  await putPassword(session.client, { password });
  await refreshAccount(runtime);
};
