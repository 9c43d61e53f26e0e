import { createUnreachableError } from './errors';

/** Returns {results, nextCursor} of a list route. */
export const fetchPage = async (client, route, params) => {
  const { data } = await client.get(route, { params });
  if (!Array.isArray(data?.results)) {
    throw createUnreachableError(`Response of ${route} has no results`);
  }
  return data;
};

/** Returns the results of every page of a list route. For lists that stay short. */
export const fetchAllPages = async (client, route, params = {}) => {
  const results = [];
  let cursor;
  do {
    const page = await fetchPage(client, route, { ...params, cursor });
    results.push(...page.results);
    cursor = page.nextCursor;
  } while (cursor);
  return results;
};
