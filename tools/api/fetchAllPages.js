/** Returns the results of every page of a list route. For lists that stay short. */
export const fetchAllPages = async (client, route, params = {}) => {
  const results = [];
  let cursor;
  do {
    const { data } = await client.get(route, { params: { ...params, cursor } });
    results.push(...data.results);
    cursor = data.nextCursor;
  } while (cursor);
  return results;
};
