import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

const UNMETERED_TYPES = [NetworkStateType.WIFI, NetworkStateType.ETHERNET];

// Android reports isConnected false for a working connection whose type is UNKNOWN.
const classifyConnection = ({ type, isConnected, isInternetReachable }) => {
  if (!isConnected && !isInternetReachable) return 'none';
  return UNMETERED_TYPES.includes(type) ? 'wifi' : 'cellular';
};

export const network = {
  getConnectionType: async () => classifyConnection(await getNetworkStateAsync()),
  subscribe: (listener) => {
    const subscription = addNetworkStateListener((state) => listener(classifyConnection(state)));
    return () => subscription.remove();
  },
};
