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

// Rounded to about 10 m, so that GPS drift does not repeat the query every second.
const roundPosition = ({ lat, lng, accuracyM }) => ({
  lat: Number(lat.toFixed(4)),
  lng: Number(lng.toFixed(4)),
  accuracyM: Math.floor(accuracyM / 10) * 10,
});

export const loadSuggestion = async (database, params) => {
  const { teamId, position, chosenProjectId, lastProjectId, isFixed, isShooting } = params;
  const chosenProject = await getProject(database, { teamId, projectId: chosenProjectId });
  if (isFixed) return { chosenProjectId, project: chosenProject };

  const [lastProject, [recentProject], surroundingProjects] = await Promise.all([
    getProject(database, { teamId, projectId: lastProjectId }),
    listProjects(database, { teamId, limit: 1 }),
    position ? listProjectsAround(database, { teamId, ...position, radiusM: NEARBY_RADIUS_M }) : [],
  ]);
  const nearbyProjects = listNearbyProjects(surroundingProjects, position);
  const suggestion = suggestProject({
    chosenProject,
    nearbyProjects,
    lastProject,
    recentProject,
    isShooting,
  });

  return {
    ...suggestion,
    chosenProjectId,
    nearbyCount: nearbyProjects.length,
    // The project of the current sequence of shots, when the suggestion has just left it.
    previousProject: isShooting && lastProject?.id !== suggestion?.project.id ? lastProject : null,
  };
};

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

  return { projectId: isCurrent ? choice.projectId : null, chooseProject };
};

/** Decides which project the next shot belongs to. fixedProjectId overrides every rule. */
export const useProjectSuggestion = ({ position, fixedProjectId }) => {
  const { clock } = useSession().services;
  const lastProjectId = useSettings((settings) => settings.lastProjectId);
  const lastShotAtMs = useSettings((settings) => settings.lastShotAtMs);
  const choice = useProjectChoice(position);
  const chosenProjectId = fixedProjectId ?? choice.projectId;
  const isFixed = Boolean(fixedProjectId);
  const { data: suggestion, ...query } = useDatabaseQuery(loadSuggestion, {
    position: isAccuratePosition(position) ? roundPosition(position) : null,
    chosenProjectId,
    lastProjectId,
    isFixed,
    isShooting: isInShotSequence(lastShotAtMs, clock.getNowMs()),
  });

  // A shot right after a choice belongs to that project, although its row has not loaded yet.
  const isChoiceLoading = chosenProjectId && chosenProjectId !== suggestion?.chosenProjectId;
  const projectId = isChoiceLoading ? chosenProjectId : suggestion?.project?.id;

  return { ...query, ...suggestion, projectId, isFixed, chooseProject: choice.chooseProject };
};
