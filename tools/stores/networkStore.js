import { createStore } from 'zustand/vanilla';

/** isServerReachable is false on a connection that doesn't lead to our server. */
export const createNetworkStore = (connectionType) =>
  createStore(() => ({ connectionType, isServerReachable: true }));

export const selectIsOnline = ({ connectionType, isServerReachable }) =>
  connectionType !== 'none' && isServerReachable;
