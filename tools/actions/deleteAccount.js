import { ApiError } from '../api/errors';
import { requestAccountDeletion } from '../api/me';
import { countUnsentUploads } from '../database/uploadQueue';
import { eraseAccountData } from './closeAccount';

/**
 * Deletes the account on the server, and then on this phone. discardCount is the number of unsent
 * files that the user agreed to lose; if the phone holds more, nothing is deleted.
 */
export const deleteAccount = async (runtime, { discardCount = 0, deleteTeams = false }) => {
  const { session } = runtime.stores.account.getState();
  await session.sync.flushOutbox();
  const unsentCount = await countUnsentUploads(session.database);
  if (unsentCount > discardCount) {
    const message = `unsentCount ${unsentCount} exceeds discardCount ${discardCount}`;
    throw new ApiError({ code: 'unsent_uploads', message });
  }
  await requestAccountDeletion(session.client, { deleteTeams });
  await eraseAccountData(runtime, session);
  // A concurrent request can get its 401 first, which records the address as an expired session.
  runtime.stores.account.setState({ expiredEmail: null });
};
