import { useSession } from '../../tools/hooks/useSession';
import { useSettings } from '../../tools/hooks/useStores';

/** The area, stage and team-only switch, which stay set between the shots of one project. */
export const useCaptureLabels = (projectId) => {
  const { stores } = useSession();
  const saved = useSettings((settings) => settings.captureLabels);
  // Team-only outlasts a change of project, because the GPS can cause one with no tap.
  const labels =
    saved && saved.projectId === projectId
      ? saved.labels
      : { area: '', stage: null, isInternal: saved?.labels.isInternal ?? false };

  const changeLabels = (changes) =>
    stores.settings.setState({ captureLabels: { projectId, labels: { ...labels, ...changes } } });

  return { labels, changeLabels };
};
