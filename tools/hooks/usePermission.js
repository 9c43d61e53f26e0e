import { hasPermission } from '../domain/permissions';
import { selectRole } from '../stores/accountStore';
import { useAccount } from './useStores';

export const useRole = () => useAccount(selectRole);

export const usePermission = (permission) => hasPermission(useRole(), permission);
