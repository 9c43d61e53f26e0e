import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchLink, fetchLinks } from '../../tools/api/links';
import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { useSession } from '../../tools/hooks/useSession';

// View and download counts are not in the change log, so the socket does not announce them.
const REFETCH_INTERVAL_MS = 15_000;

const getListKey = (teamId, projectId) => ['links', teamId, projectId];
const getLinkKey = (teamId, linkId) => ['link', teamId, linkId];

const usePollingOptions = () => {
  const isFocused = useIsFocused();
  const { isOnline } = useConnectivity();
  return { enabled: isFocused && isOnline, refetchInterval: REFETCH_INTERVAL_MS };
};

export const useLinks = (projectId) => {
  const { client, teamId } = useSession();

  return useInfiniteQuery({
    ...usePollingOptions(),
    queryKey: getListKey(teamId, projectId),
    queryFn: ({ pageParam }) => fetchLinks(client, { projectId, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.results),
  });
};

export const useLink = (linkId) => {
  const { client, teamId } = useSession();

  return useQuery({
    ...usePollingOptions(),
    queryKey: getLinkKey(teamId, linkId),
    queryFn: () => fetchLink(client, linkId),
  });
};

/** Binds `action` to the session, and caches the link that it resolves to. */
export const useLinkAction = (action) => {
  const session = useSession();
  const queryClient = useQueryClient();

  return async (params) => {
    const link = await action(session, params);
    const queryKey = getLinkKey(session.teamId, link.id);
    // A poll that started before the write would otherwise restore the earlier values.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, link);
    return link;
  };
};
