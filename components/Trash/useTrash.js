import { useInfiniteQuery } from '@tanstack/react-query';

import { restoreCaptures } from '../../tools/actions/editCaptures';
import { restoreProject } from '../../tools/actions/editProjects';
import { fetchTrash } from '../../tools/api/trash';
import { listLocallyDeletedCaptures } from '../../tools/database/deletedCaptures';
import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useSession } from '../../tools/hooks/useSession';

/** The server's trash, joined by the captures deleted on this phone, which it may never have held. */
export const useTrash = () => {
  const session = useSession();
  const { isOnline } = useConnectivity();
  const { data: localCaptures = [] } = useDatabaseQuery(listLocallyDeletedCaptures);
  const query = useInfiniteQuery({
    queryKey: ['trash', session.teamId],
    queryFn: ({ pageParam }) => fetchTrash(session.client, { cursor: pageParam }),
    getNextPageParam: (page) => page.nextCursor,
    initialPageParam: null,
    enabled: isOnline,
  });

  const pages = (isOnline && query.data?.pages) || [];
  const serverCaptures = pages.flatMap((page) => page.results);
  const capturesById = new Map(
    [...localCaptures, ...serverCaptures].map((capture) => [capture.id, capture]),
  );

  const refreshTrash = async () => {
    await session.sync.flushOutbox();
    if (isOnline) await query.refetch();
  };

  return {
    query,
    isLoaded: pages.length > 0,
    projects: pages[0]?.projects ?? [],
    captures: [...capturesById.values()],
    restoreCaptures: async (captures) => {
      await restoreCaptures(session, {
        captures: captures.map((capture) => ({ ...capture, deletedAt: null })),
      });
      await refreshTrash();
    },
    restoreProject: async (project) => {
      await restoreProject(session, { project: { ...project, deletedAt: null } });
      await refreshTrash();
    },
  };
};
