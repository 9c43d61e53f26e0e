import { TRASH_RETENTION_DAYS } from '../../../constants/trash';
import { buildPage } from '../responses';

export const listTrash = ({ team }) => ({
  ...buildPage(team.listEntities('capture', { isDeleted: true })),
  projects: team.listEntities('project', { isDeleted: true }),
  retentionDays: TRASH_RETENTION_DAYS,
});
