import { useState } from 'react';

/** Returns a row limit for a live query, and loadMore(loadedCount), which raises it by a page. */
export const usePageLimit = (pageSize) => {
  const [limit, setLimit] = useState(pageSize);
  const loadMore = (loadedCount) => {
    if (loadedCount >= limit) setLimit(limit + pageSize);
  };

  return { limit, loadMore };
};
