import { refreshProjectSummary } from '../refreshProjectSummary';

const MOVED_TYPES = ['capture', 'checklist', 'attachment', 'activity', 'link', 'report', 'export'];

const listProjectEntities = (team, entityType, projectId) =>
  [...team.listEntities(entityType), ...team.listEntities(entityType, { isDeleted: true })].filter(
    (entity) => entity.projectId === projectId,
  );

export const mergeProject = ({ team, params, body }) => {
  const source = team.getEntity('project', params.projectId);
  const target = team.getEntity('project', body.targetProjectId);
  for (const entityType of MOVED_TYPES) {
    for (const { id } of listProjectEntities(team, entityType, source.id)) {
      team.updateEntity(entityType, id, { projectId: target.id });
    }
  }
  team.purgeEntity('project', source.id);
  team.updateEntity('project', target.id, {
    mergedProjectIds: [...target.mergedProjectIds, ...source.mergedProjectIds, source.id],
  });
  return refreshProjectSummary(team, target.id);
};
