import { createHttpClient } from '../api/client';
import { ApiError, isUnansweredError } from '../api/errors';
import { fetchCurrentUser, requestAccountDeletion } from '../api/me';
import { countUnsentItems } from '../database/uploadQueue';
import { eraseAccountData } from './closeAccount';

const isSessionRejected = (client) =>
  fetchCurrentUser(client).then(
    () => false,
    (error) => error.status === 401,
  );

const deleteServerAccount = async ({ services, authorizer }, { deleteTeams }) => {
  // No abort signal: the deletion makes sync end the session, possibly before the reply arrives.
  const client = createHttpClient(services, { sendAuthorized: authorizer.sendAuthorized });
  // Proves the session valid, so that a rejection afterwards can be attributed to the deletion.
  await fetchCurrentUser(client);
  try {
    await requestAccountDeletion(client, { deleteTeams });
  } catch (error) {
    const isReplyLost = isUnansweredError(error) && (await isSessionRejected(client));
    if (!isReplyLost) throw error;
  }
};

/**
 * Deletes the account on the server, and then on this phone. discardCount is the number of unsent
 * items that the user agreed to lose; if the phone holds more, nothing is deleted.
 */
export const deleteAccount = async (runtime, { discardCount = 0, deleteTeams = false }) => {
  const { session } = runtime.stores.account.getState();
  await session.sync.flushOutbox();
  const unsentCount = await countUnsentItems(session.database);
  if (unsentCount > discardCount) {
    const message = `unsentCount ${unsentCount} exceeds discardCount ${discardCount}`;
    throw new ApiError({ code: 'unsent_uploads', message });
  }
  await deleteServerAccount(session, { deleteTeams });
  runtime.stores.account.setState({ expiredEmail: null });
  await eraseAccountData(runtime, session);
};
