import { getItemTitles } from '../../tools/database/checklists';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';

/** Returns the title of the checklist item that `capture` was made for, if it has one. */
export const useItemTitle = ({ projectId, checklistItemId }) => {
  const params = { projectId: checklistItemId ? projectId : null };
  const { data: itemTitles } = useDatabaseQuery(getItemTitles, params);
  return itemTitles?.[checklistItemId];
};
