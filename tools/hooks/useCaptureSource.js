import { useMemo } from 'react';

import { buildAuthorizationHeaders, buildTeamHeaders } from '../api/authorizer';
import { getCaptureFileRoute } from '../api/captures';
import { chooseCaptureFile } from '../domain/chooseCaptureFile';
import { useConnectivity } from './useConnectivity';
import { useSession } from './useSession';
import { useAccount } from './useStores';

/** Returns {uri, headers} for a file on the phone at path, or else on the server at route. */
export const useMediaSource = ({ path, route }) => {
  const { services, teamId } = useSession();
  const accessToken = useAccount((state) => state.accessToken);

  return useMemo(() => {
    if (path) return { uri: services.files.getUri(path) };
    if (!route) return null;
    const headers = { ...buildAuthorizationHeaders(accessToken), ...buildTeamHeaders(teamId) };
    return { uri: services.apiUrl + route, headers };
  }, [accessToken, path, route, services, teamId]);
};

/**
 * Returns the best `source` for a variant of chooseCaptureFile, or null when there is none, and the
 * annotation `layer` to draw over it, or null when the file needs none.
 */
export const useCaptureFile = (capture, variant) => {
  const { isOnline } = useConnectivity();
  const file = capture ? chooseCaptureFile(capture, { variant, isOnline }) : null;
  // The server ignores renditionKey, which gives each annotation its own image cache entry.
  const route =
    file?.remoteVariant &&
    `${getCaptureFileRoute(capture.id, file.remoteVariant)}&renditionKey=${file.renditionKey}`;
  return { source: useMediaSource({ path: file?.path, route }), layer: file?.layer ?? null };
};

export const useCaptureSource = (capture, variant) => useCaptureFile(capture, variant).source;
