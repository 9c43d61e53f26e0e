import { useMemo, useState } from 'react';

import {
  countProjectsByStatus,
  listProjects,
  listProjectsAround,
} from '../../tools/database/projects';
import { NEARBY_RADIUS_M, listNearbyProjects } from '../../tools/domain/distance';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useIsScreenActive } from '../../tools/hooks/useIsScreenActive';
import { usePageLimit } from '../../tools/hooks/usePageLimit';
import { usePosition } from '../../tools/hooks/usePosition';

const PAGE_SIZE = 40;

const findNearestProject = async (database, { teamId, position }) => {
  if (!position) return null;
  const projects = await listProjectsAround(database, {
    teamId,
    ...position,
    radiusM: NEARBY_RADIUS_M,
  });
  return listNearbyProjects(projects, position)[0];
};

export const useProjectList = () => {
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState('active');
  const { limit, loadMore } = usePageLimit(PAGE_SIZE);
  const position = usePosition(useIsScreenActive());

  const query = useDatabaseQuery(listProjects, { status, search, limit });
  const countsQuery = useDatabaseQuery(countProjectsByStatus);
  const { data: nearestProject } = useDatabaseQuery(findNearestProject, { position });

  const nearbyProject = status === 'active' && !search ? nearestProject : null;
  const nearbyProjectId = nearbyProject?.id;
  const projects = useMemo(
    () => (query.data ?? []).filter(({ id }) => id !== nearbyProjectId),
    [query.data, nearbyProjectId],
  );

  return {
    projects,
    nearbyProject,
    counts: countsQuery.data,
    isLoading: query.isLoading || countsQuery.isLoading,
    error: query.error ?? countsQuery.error,
    retry: () => {
      query.retry();
      countsQuery.retry();
    },
    loadMore: () => loadMore(query.data.length),
    search,
    setSearch,
    status,
    setStatus,
  };
};
