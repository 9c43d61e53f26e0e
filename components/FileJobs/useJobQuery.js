import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { isJobRunning } from '../../tools/domain/fileJobs';
import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { useSession } from '../../tools/hooks/useSession';

const QUERY_KEY_PREFIX = 'fileJobs';
// Progress is not in the change log, so the socket does not announce it.
const POLL_INTERVAL_MS = 1_000;

const getPollInterval = ({ state: { data = [] } }) =>
  [data].flat().some(isJobRunning) && POLL_INTERVAL_MS;

/** Calls fetchJobs(client, params) for one job or a list, and polls while any job is running. */
export const useJobQuery = (name, fetchJobs, params) => {
  const { client, teamId } = useSession();
  const isFocused = useIsFocused();
  const { isOnline } = useConnectivity();

  return useQuery({
    queryKey: [QUERY_KEY_PREFIX, teamId, name, params],
    queryFn: () => fetchJobs(client, params),
    enabled: isFocused && isOnline,
    refetchInterval: getPollInterval,
  });
};

export const useRefreshJobs = () => {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [QUERY_KEY_PREFIX] });
};
