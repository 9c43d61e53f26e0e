/** Recomputes the fields of a project that summarize its captures. */
export const refreshProjectSummary = (team, projectId) => {
  const { coverCaptureId } = team.getEntity('project', projectId, { includeDeleted: true });
  const captures = team
    .listEntities('capture')
    .filter((capture) => capture.projectId === projectId)
    .sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt));
  const renderedCaptures = captures.filter(({ renditionKey }) => renditionKey);
  const cover = renderedCaptures.find(({ id }) => id === coverCaptureId) ?? renderedCaptures[0];
  return team.updateEntity('project', projectId, {
    captureCount: captures.length,
    lastCaptureAt: captures[0]?.takenAt ?? null,
    cover: cover ? { id: cover.id, renditionKey: cover.renditionKey } : null,
  });
};
