import { useState } from 'react';

import { listCaptureIds, listCapturesByIds } from '../../tools/database/captures';
import { getProject } from '../../tools/database/projects';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';

// Two on each side, so that the pages after a swipe are already in memory.
const LOADED_OFFSETS = [-2, -1, 0, 1, 2];

// One result holds both, so that a capture never renders with a missing or stale project.
const loadCapturesAndProjects = async (database, { teamId, captureIds }) => {
  const captures = await listCapturesByIds(database, { teamId, captureIds });
  const projectsById = {};
  for (const { projectId } of captures) {
    projectsById[projectId] ??= await getProject(database, { teamId, projectId });
  }
  return { requestedIds: captureIds, captures, projectsById };
};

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

  const { data, error, retry } = useDatabaseQuery(loadCapturesAndProjects, {
    captureIds: LOADED_OFFSETS.map((offset) => ids[currentIndex + offset]).filter(Boolean),
  });
  const findCapture = (offset) =>
    data?.captures.find(({ id }) => id === ids[currentIndex + offset]);
  const capture = findCapture(0);

  const retryQueries = () => {
    idsQuery.retry();
    retry();
  };

  return {
    previousCapture: findCapture(-1),
    capture,
    nextCapture: findCapture(1),
    project: capture && data.projectsById[capture.projectId],
    index: currentIndex,
    count: ids.length,
    isLoading: !error && !data?.requestedIds.includes(currentId),
    error,
    retry: retryQueries,
    showCapture: setCurrentId,
  };
};
