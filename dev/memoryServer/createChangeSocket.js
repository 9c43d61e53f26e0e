import { getTeamOfUser, getUserByToken } from './users';

const NORMAL_CLOSE_CODE = 1000;
const ABNORMAL_CLOSE_CODE = 1006;
const CLOSE_CODES_BY_STATUS = { 401: 4401, 404: 4403 };

/** The client's end of /socket, with the part of the WebSocket interface that the app uses. */
export const createChangeSocket = (state, switches) => {
  let unsubscribe = null;
  const emitEvent = (handlerName, event) =>
    Promise.resolve().then(() => socket[handlerName]?.(event));

  const socket = {
    close: (code = NORMAL_CLOSE_CODE) => {
      unsubscribe?.();
      emitEvent('onclose', { code });
    },
    send: (data) => {
      const { accessToken, teamId } = JSON.parse(data);
      const sendSignal = (type) => {
        try {
          getTeamOfUser(state, getUserByToken(state, accessToken), teamId);
          emitEvent('onmessage', { data: JSON.stringify({ type }) });
        } catch (error) {
          socket.close(CLOSE_CODES_BY_STATUS[error.status]);
        }
      };
      unsubscribe = state.teams.get(teamId)?.subscribe(() => sendSignal('changed'));
      sendSignal('ready');
    },
  };

  if (switches.isOffline) {
    socket.close(ABNORMAL_CLOSE_CODE);
  } else {
    emitEvent('onopen', {});
  }
  return socket;
};
