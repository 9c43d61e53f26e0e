import { selectIsOnline } from '../stores/networkStore';
import { useNetwork } from './useStores';

export const useConnectivity = () => ({
  isOnline: useNetwork(selectIsOnline),
  connectionType: useNetwork((network) => network.connectionType),
});
