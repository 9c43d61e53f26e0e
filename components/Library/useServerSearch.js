import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { searchLibrary } from '../../tools/actions/searchLibrary';
import { getTeamCursor } from '../../tools/database/syncScopes';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useIsScreenActive } from '../../tools/hooks/useIsScreenActive';
import { useSession } from '../../tools/hooks/useSession';

// A crew's uploads arrive in bursts, and a refetch requests every loaded page.
const REFETCH_DELAY_PER_PAGE_MS = 500;
// Shorter than the time for which the phone keeps the captures of a search.
const STALE_TIME_MS = 60 * 60 * 1000;

/** The pages of GET /library for params, fetched again after the team's data changes. */
export const useServerSearch = (params, { isEnabled }) => {
  const session = useSession();
  const isScreenActive = useIsScreenActive();
  const { data: syncCursor } = useDatabaseQuery(getTeamCursor);
  const isObserving = isEnabled && isScreenActive;
  const query = useInfiniteQuery({
    queryKey: ['library', session.teamId, params],
    queryFn: ({ pageParam }) => searchLibrary(session, { ...params, cursor: pageParam }),
    getNextPageParam: (page) => page.nextCursor,
    initialPageParam: null,
    placeholderData: keepPreviousData,
    staleTime: ({ state }) => (state.error ? 0 : STALE_TIME_MS),
    gcTime: 0,
    enabled: isObserving,
  });

  const { data, dataUpdatedAt, isFetching, isSuccess, refetch } = query;
  const pageCount = data?.pages.length;
  const needsRefetch =
    isObserving && isSuccess && !isFetching && data.pages[0].syncCursor !== syncCursor;
  useEffect(() => {
    if (!needsRefetch) return undefined;
    const timeoutId = setTimeout(refetch, pageCount * REFETCH_DELAY_PER_PAGE_MS);
    return () => clearTimeout(timeoutId);
  }, [dataUpdatedAt, needsRefetch, pageCount, refetch]);

  return query;
};
