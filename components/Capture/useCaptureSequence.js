import { useState } from 'react';

import { listCaptureIds, listCapturesByIds } from '../../tools/database/captures';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';

// Two on each side, so that the pages after a swipe are already in memory.
const LOADED_OFFSETS = [-2, -1, 0, 1, 2];

const loadCaptures = async (database, params) => ({
  requestedIds: params.captureIds,
  captures: await listCapturesByIds(database, params),
});

/**
 * Steps through captureIds, or through the captures that match the filters, from captureId. Only
 * the ids and five captures are in memory. A capture that an edit takes out of the list stays in
 * view until the next step.
 */
export const useCaptureSequence = ({ captureId, captureIds, projectId, area, stage }) => {
  const [currentId, setCurrentId] = useState(captureId);
  const [index, setIndex] = useState(0);
  const idsQuery = useDatabaseQuery(listCaptureIds, {
    captureIds: captureIds ?? (projectId ? undefined : [captureId]),
    projectId,
    area,
    stage,
  });

  const listedIds = idsQuery.data ?? [];
  const listedIndex = listedIds.indexOf(currentId);
  const currentIndex = listedIndex === -1 ? Math.min(index, listedIds.length) : listedIndex;
  if (currentIndex !== index) setIndex(currentIndex);
  const ids =
    listedIndex === -1
      ? [...listedIds.slice(0, currentIndex), currentId, ...listedIds.slice(currentIndex)]
      : listedIds;

  const { data, error, retry } = useDatabaseQuery(loadCaptures, {
    captureIds: LOADED_OFFSETS.map((offset) => ids[currentIndex + offset]).filter(Boolean),
  });
  const findCapture = (offset) =>
    data?.captures.find(({ id }) => id === ids[currentIndex + offset]);

  return {
    previousCapture: findCapture(-1),
    capture: findCapture(0),
    nextCapture: findCapture(1),
    index: currentIndex,
    count: ids.length,
    isLoading: !error && !data?.requestedIds.includes(currentId),
    error,
    retry,
    showCapture: setCurrentId,
  };
};
