import { hasPulledScope } from '../database/syncScopes';
import { useConnectivity } from './useConnectivity';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useSession } from './useSession';
import { useSyncState } from './useStores';

/**
 * Tells an empty list apart from one that hasn't been downloaded, for the team or for projectId.
 *
 * @returns {{status: 'complete'|'loading'|'offline'|'failed', error: Error, retry: Function}}
 */
export const useFirstPull = (projectId) => {
  const { sync } = useSession();
  const { isOnline } = useConnectivity();
  const error = useSyncState((state) => state.pullError);
  const { data: hasPulled, isLoading } = useDatabaseQuery(hasPulledScope, { projectId });

  const getStatus = () => {
    if (hasPulled) return 'complete';
    if (isLoading) return 'loading';
    if (!isOnline) return 'offline';
    return error ? 'failed' : 'loading';
  };
  return { status: getStatus(), error, retry: sync.pullChanges };
};
