import { listCapturesByIds } from '../../tools/database/captures';
import { searchHeldCaptures } from '../../tools/database/library';
import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { usePageLimit } from '../../tools/hooks/usePageLimit';
import { useServerSearch } from './useServerSearch';

const PAGE_SIZE = 60;

/** The captures that match: from the server, or from the phone while the server can't answer. */
export const useLibrary = (search, { project, tag, author, dates }) => {
  const { isOnline } = useConnectivity();
  const { limit, loadMore } = usePageLimit(PAGE_SIZE);
  const params = {
    search: search || undefined,
    projectId: project?.id,
    authorId: author?.id,
    takenFrom: dates?.takenFrom,
    takenTo: dates?.takenTo,
  };
  // Only this phone knows a tag that has no id yet.
  const canSearchServer = isOnline && (!tag || Boolean(tag.id));
  const serverQuery = useServerSearch(
    { ...params, tagId: tag?.id, limit: PAGE_SIZE },
    { isEnabled: canSearchServer },
  );
  const isLocal = !canSearchServer || (serverQuery.isError && !serverQuery.data);
  const captureIds = serverQuery.data?.pages.flatMap((page) => page.captureIds);

  const {
    data: captures = [],
    isLoading,
    error,
    retry,
  } = useDatabaseQuery(
    isLocal ? searchHeldCaptures : listCapturesByIds,
    isLocal ? { ...params, tagName: tag?.name, limit } : { captureIds: captureIds ?? [] },
  );
  const isAwaitingServer =
    !isLocal &&
    captures.length === 0 &&
    (captureIds?.length !== 0 || serverQuery.isPlaceholderData);

  const loadNextPage = () => {
    if (isLocal) loadMore(captures.length);
    else if (serverQuery.hasNextPage && !serverQuery.isFetchingNextPage)
      serverQuery.fetchNextPage();
  };

  return {
    captures,
    isLocal,
    isLoading: isLoading || isAwaitingServer,
    isSearching: !isLocal && serverQuery.isPlaceholderData,
    isLoadingNextPage: serverQuery.isFetchingNextPage,
    loadNextPage,
    error,
    retry,
    serverError: canSearchServer ? serverQuery.error : null,
    retryServer: serverQuery.isFetchNextPageError ? serverQuery.fetchNextPage : serverQuery.refetch,
  };
};
