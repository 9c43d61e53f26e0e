import { applyFirstCapture } from '../domain/checklistItems';
import { getEntity, listEntities, parseEntityRow } from './entities';

// Unlike the grid's queries, this includes a teammate's capture whose file has not arrived.
const groupCapturesByItem = async (database, { teamId, projectId }) => {
  const captures = await database.selectRows(
    `SELECT id, checklist_item_id AS itemId, author_id AS authorId,
       body ->> 'authorName' AS authorName, body ->> 'takenAt' AS takenAt
     FROM captures
     WHERE team_id = ? AND project_id = ? AND checklist_item_id IS NOT NULL
       AND body ->> 'source' = 'camera'
     ORDER BY taken_at_ms, id`,
    [teamId, projectId],
  );
  const capturesByItemId = new Map();
  for (const capture of captures) {
    capturesByItemId.set(capture.itemId, [
      ...(capturesByItemId.get(capture.itemId) ?? []),
      capture,
    ]);
  }
  return capturesByItemId;
};

// The server's state of a photo item lacks this phone's unsent shots and deletions.
const derivePhotoItems = (checklist, capturesByItemId) => ({
  ...checklist,
  items: checklist.items.map((item) => {
    if (item.type !== 'photo') return item;
    const captures = capturesByItemId.get(item.id) ?? [];
    return { ...applyFirstCapture(item, captures[0]), captureIds: captures.map(({ id }) => id) };
  }),
});

/** Each photo item also has `captureIds`, oldest first. */
export const getChecklist = async (database, { teamId, checklistId }) => {
  const checklist = await getEntity(database, { teamId, entityType: 'checklist', id: checklistId });
  if (!checklist) return null;
  const { projectId } = checklist;
  return derivePhotoItems(checklist, await groupCapturesByItem(database, { teamId, projectId }));
};

/** Lists a project's checklists, oldest first. */
export const listChecklists = async (database, { teamId, projectId }) => {
  const rows = await database.selectRows(
    `SELECT body FROM checklists WHERE team_id = ? AND project_id = ?
     ORDER BY julianday(body ->> 'createdAt'), id`,
    [teamId, projectId],
  );
  const capturesByItemId = await groupCapturesByItem(database, { teamId, projectId });
  return rows.map((row) => derivePhotoItems(parseEntityRow(row), capturesByItemId));
};

/** Returns the title of each checklist item in a project, by item id. */
export const getItemTitles = async (database, { teamId, projectId }) => {
  const rows = await database.selectRows(
    `SELECT item.value ->> 'id' AS id, item.value ->> 'title' AS title
     FROM checklists, json_each(body, '$.items') AS item
     WHERE team_id = ? AND project_id = ?`,
    [teamId, projectId],
  );
  return Object.fromEntries(rows.map(({ id, title }) => [id, title]));
};

export const listTemplates = async (database, { teamId }) => {
  const templates = await listEntities(database, { teamId, entityType: 'checklistTemplate' });
  return templates.sort((a, b) => a.name.localeCompare(b.name));
};

export const getTemplate = (database, { teamId, templateId = null }) =>
  getEntity(database, { teamId, entityType: 'checklistTemplate', id: templateId });
