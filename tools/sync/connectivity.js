import { ApiError, isRefusalError, isUnansweredError } from '../api/errors';
import { fetchCurrentUser } from '../api/me';
import { isMediaConnection } from '../domain/uploadStatus';
import { selectIsOnline } from '../stores/networkStore';

export const canReachServer = ({ stores, signal }) =>
  !signal.aborted && selectIsOnline(stores.network.getState());

export const isMediaAllowed = ({ stores }) =>
  isMediaConnection({ ...stores.network.getState(), ...stores.settings.getState() });

/** A suspended app gets no network events, and Android delays them, so the store can be out of date. */
export const refreshConnectionType = async ({ services, stores }) => {
  const previousState = stores.network.getState();
  const connectionType = await services.network.getConnectionType();
  const isLatestReading = stores.network.getState() === previousState;
  if (isLatestReading && connectionType !== previousState.connectionType) {
    stores.network.setState({ connectionType, isServerReachable: true });
  }
};

/** Sends one small request, and records and returns whether our server answered it. */
export const probeServer = async ({ createClient, stores, signal }) => {
  const isServerReachable = await fetchCurrentUser(createClient()).then(
    () => true,
    (error) => !isUnansweredError(error),
  );
  if (!signal.aborted) stores.network.setState({ isServerReachable });
  return isServerReachable;
};

/**
 * Decides what a failed request means for its queue item. 'failed' counts as an attempt and
 * 'interrupted' does not: an unanswered request is an attempt only if the server answers others.
 *
 * @returns {Promise<'refused'|'failed'|'interrupted'>}
 */
export const classifyFailure = async (account, error) => {
  if (account.signal.aborted) return 'interrupted';
  if (!(error instanceof ApiError)) throw error;
  if (isRefusalError(error)) return 'refused';
  if (!isUnansweredError(error)) return 'failed';
  return canReachServer(account) && (await probeServer(account)) ? 'failed' : 'interrupted';
};
