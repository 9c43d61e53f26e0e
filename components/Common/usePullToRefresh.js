import { useSession } from '../../tools/hooks/useSession';
import { useAsyncAction } from './useAsyncAction';

/** Returns the list props that pull the team's changes when the user drags the list down. */
export const usePullToRefresh = () => {
  const { sync } = useSession();
  const { runAction, isPending } = useAsyncAction(sync.pullChanges);

  return { refreshing: isPending, onRefresh: runAction };
};
