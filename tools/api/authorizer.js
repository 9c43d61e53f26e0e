import { postTokenRefresh } from './auth';

export const buildAuthorizationHeaders = (accessToken) => ({
  Authorization: `Bearer ${accessToken}`,
});

export const buildTeamHeaders = (teamId) => (teamId ? { 'X-Team-Id': teamId } : {});

/**
 * Holds one account's tokens. Concurrent 401s share one refresh, and onRefreshRejected is called
 * only when our server answers that refresh with 401.
 */
export const createAuthorizer = ({ publicClient, tokens, onRefreshed, onRefreshRejected }) => {
  let currentTokens = tokens;
  let activeRefresh = null;

  const runRefresh = async () => {
    try {
      currentTokens = await postTokenRefresh(publicClient, currentTokens);
      await onRefreshed(currentTokens);
    } catch (error) {
      if (error.status === 401) onRefreshRejected(error);
      throw error;
    } finally {
      activeRefresh = null;
    }
  };

  const replaceAccessToken = async (rejectedToken) => {
    if (rejectedToken !== currentTokens.accessToken) return;
    activeRefresh ??= runRefresh();
    await activeRefresh;
  };

  /** Calls sendRequest with the Authorization header, and once more after a 401 and a refresh. */
  const sendAuthorized = async (sendRequest) => {
    const { accessToken } = currentTokens;
    try {
      return await sendRequest(buildAuthorizationHeaders(accessToken));
    } catch (error) {
      if (error.status !== 401) throw error;
      await replaceAccessToken(accessToken);
      return sendRequest(buildAuthorizationHeaders(currentTokens.accessToken));
    }
  };

  return {
    getAccessToken: () => currentTokens.accessToken,
    getRefreshToken: () => currentTokens.refreshToken,
    replaceAccessToken,
    sendAuthorized,
  };
};
