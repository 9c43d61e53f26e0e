import { buildTeamHeaders } from './authorizer';
import { createTransportError } from './client';
import { ApiError } from './errors';
import { parseResponse } from './parseResponse';

// Files stream through services.files, because axios would hold them in memory.

/** PUTs length bytes of the file at path, from offset start, and returns the JSON reply. */
export const uploadFileRange = (
  { services, authorizer, teamId },
  { route, path, sizeBytes, start = 0, length = sizeBytes, ...transferOptions },
) => {
  const rangeHeaders =
    length < sizeBytes
      ? { 'Content-Range': `bytes ${start}-${start + length - 1}/${sizeBytes}` }
      : {};
  return authorizer.sendAuthorized(async (authorizationHeaders) => {
    const response = await services.files
      .uploadRange({
        ...transferOptions,
        path,
        start,
        length,
        url: services.apiUrl + route,
        headers: {
          'Content-Type': 'application/octet-stream',
          ...rangeHeaders,
          ...buildTeamHeaders(teamId),
          ...authorizationHeaders,
        },
      })
      .catch((error) => {
        throw createTransportError(error);
      });
    return parseResponse(response);
  });
};

const createDownloadError = (error) => {
  if (!error.status) return createTransportError(error);
  const code = error.status >= 500 ? 'service_unavailable' : 'not_found';
  return new ApiError({ code, status: error.status, message: error.message });
};

/** Saves the response of route at path, whole or not at all. */
export const downloadFile = (
  { services, authorizer, teamId, signal },
  { route, path, ...transferOptions },
) =>
  authorizer.sendAuthorized((authorizationHeaders) =>
    services.files
      .downloadFile({
        signal,
        ...transferOptions,
        path,
        url: services.apiUrl + route,
        headers: { ...buildTeamHeaders(teamId), ...authorizationHeaders },
      })
      .catch((error) => {
        throw createDownloadError(error);
      }),
  );
