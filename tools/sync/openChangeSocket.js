const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

// The server closes with 4401 for a rejected token and 4403 when the membership has ended.
const ACCESS_CLOSE_CODES = [4401, 4403];

// The random factor keeps a server restart from bringing every phone back at the same moment.
const getReconnectDelayMs = (failureCount) =>
  Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS) *
  (0.5 + Math.random() / 2);

/**
 * Keeps a socket open for teamId and calls onSignal whenever the phone should pull. The pull is
 * also what refreshes a rejected token or discovers an ended membership. Returns the close function.
 */
export const openChangeSocket = ({ services, authorizer }, teamId, onSignal) => {
  const url = `${services.apiUrl.replace(/^http/, 'ws')}/socket`;
  let socket;
  let cancelReconnect = null;
  let failureCount = 0;

  const connectSocket = () => {
    socket = services.createSocket(url);
    socket.onopen = () =>
      socket.send(JSON.stringify({ accessToken: authorizer.getAccessToken(), teamId }));
    socket.onmessage = () => {
      failureCount = 0;
      onSignal();
    };
    socket.onclose = ({ code }) => {
      if (ACCESS_CLOSE_CODES.includes(code)) onSignal();
      const delayMs = getReconnectDelayMs(failureCount);
      failureCount += 1;
      cancelReconnect = services.clock.scheduleCallback(connectSocket, delayMs);
    };
  };
  connectSocket();

  return () => {
    cancelReconnect?.();
    socket.onmessage = null;
    socket.onclose = null;
    // Android ignores close() on a socket that is still connecting.
    socket.onopen = () => socket.close();
    socket.close();
  };
};
