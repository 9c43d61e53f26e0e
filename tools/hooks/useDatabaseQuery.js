import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useReducer, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { observeQuery } from '../database/observeQuery';
import { useSession } from './useSession';

// replaceEqualDeep alone compares by index, so a row that only moved would lose its identity.
const reuseUnchangedRows = (previous, next) => {
  if (!Array.isArray(previous) || !next?.[0]?.id) return replaceEqualDeep(previous, next);
  const previousById = new Map(previous.map((row) => [row.id, row]));
  const rows = next.map((row) => replaceEqualDeep(previousById.get(row.id), row));
  return shallow(previous, rows) ? previous : rows;
};

/**
 * Returns the live result of runQuery(database, {teamId, ...params}). runQuery must be a
 * module-level function, and params plain JSON. Rows that didn't change keep their identity, and
 * the previous result stays while new params load.
 */
export const useDatabaseQuery = (runQuery, params = {}) => {
  const session = useSession();
  const [result, setResult] = useState({});
  const [retryCount, retry] = useReducer((count) => count + 1, 0);
  const paramsJson = JSON.stringify(params);

  useEffect(() => {
    const queryParams = { teamId: session.teamId, ...JSON.parse(paramsJson) };
    let latestData;
    return observeQuery(session.database, (reader) => runQuery(reader, queryParams), {
      onData: (data) => {
        const sharedData = reuseUnchangedRows(latestData, data ?? null);
        if (sharedData !== latestData) setResult({ session, data: sharedData });
        latestData = sharedData;
      },
      onError: (error) => {
        latestData = undefined;
        setResult({ session, error });
      },
    });
  }, [session, runQuery, paramsJson, retryCount]);

  // A result from the previous team is never shown.
  const { data, error = null } = result.session === session ? result : {};
  return { data, error, isLoading: data === undefined && !error, retry };
};
