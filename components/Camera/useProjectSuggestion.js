import { useEffect } from 'react';

import { getProject, listProjects, listProjectsAround } from '../../tools/database/projects';
import { getCurrentTime, getSiteDate } from '../../tools/domain/captureTime';
import {
  isAccuratePosition,
  listNearbyProjects,
  NEARBY_RADIUS_M,
} from '../../tools/domain/distance';
import {
  isChoiceCurrent,
  isInShotSequence,
  suggestProject,
} from '../../tools/domain/projectSuggestion';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useSession } from '../../tools/hooks/useSession';
import { useSettings } from '../../tools/hooks/useStores';

// The query's centre is rounded so that GPS drift does not repeat it. The margin covers the error.
const QUERY_RADIUS_M = NEARBY_RADIUS_M + 100;
const roundCoordinate = (degrees) => Math.round(degrees * 1000) / 1000;

const getCandidates = async (database, { teamId, center, chosenProjectId, lastProjectId }) => ({
  chosenProject: await getProject(database, { teamId, projectId: chosenProjectId }),
  lastProject: await getProject(database, { teamId, projectId: lastProjectId }),
  recentProjects: await listProjects(database, { teamId, limit: 1 }),
  surroundingProjects: center
    ? await listProjectsAround(database, { teamId, ...center, radiusM: QUERY_RADIUS_M })
    : [],
});

const useProjectChoice = (position) => {
  const { services, stores } = useSession();
  const choice = useSettings((settings) => settings.projectChoice);
  const getToday = () => getSiteDate(getCurrentTime(services.clock));
  const isCurrent = isChoiceCurrent(choice, {
    position,
    nowMs: services.clock.getNowMs(),
    today: getToday(),
  });

  useEffect(() => {
    if (choice && !isCurrent) {
      stores.settings.setState({ projectChoice: null });
    } else if (choice && !choice.position && isAccuratePosition(position)) {
      const { lat, lng } = position;
      stores.settings.setState({ projectChoice: { ...choice, position: { lat, lng } } });
    }
  }, [choice, isCurrent, position, stores]);

  const chooseProject = (projectId) =>
    stores.settings.setState({
      lastProjectId: projectId,
      projectChoice: { projectId, day: getToday(), chosenAtMs: services.clock.getNowMs() },
    });

  return { chosenProjectId: isCurrent ? choice.projectId : null, chooseProject };
};

/** Decides which project the next shot belongs to. fixedProjectId overrides every rule. */
export const useProjectSuggestion = ({ position, fixedProjectId }) => {
  const { services } = useSession();
  const lastProjectId = useSettings((settings) => settings.lastProjectId);
  const lastShotAtMs = useSettings((settings) => settings.lastShotAtMs);
  const { chosenProjectId, chooseProject } = useProjectChoice(position);
  const { data, ...query } = useDatabaseQuery(getCandidates, {
    center: position && { lat: roundCoordinate(position.lat), lng: roundCoordinate(position.lng) },
    chosenProjectId: fixedProjectId ?? chosenProjectId,
    lastProjectId,
  });
  const { chosenProject, lastProject, recentProjects = [], surroundingProjects = [] } = data ?? {};

  if (fixedProjectId) return { ...query, project: chosenProject, isFixed: true };

  const nearbyProjects = listNearbyProjects(surroundingProjects, position);
  const isShooting = isInShotSequence(lastShotAtMs, services.clock.getNowMs());
  const suggestion = suggestProject({
    chosenProject,
    nearbyProjects,
    lastProject,
    recentProject: recentProjects[0],
    isShooting,
  });

  return {
    ...query,
    ...suggestion,
    nearbyCount: nearbyProjects.length,
    // The project of the current sequence of shots, when the suggestion has just left it.
    previousProject: isShooting && lastProject?.id !== suggestion?.project.id ? lastProject : null,
    chooseProject,
  };
};
