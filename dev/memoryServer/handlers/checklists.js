import { TYPED_SCAN_FORMAT } from '../../../constants/checklists';
import {
  applyFirstCapture,
  applyItemFields,
  mergeItems,
} from '../../../tools/domain/checklistItems';
import { createEntityOnce } from '../createEntityOnce';
import { buildCreatedResponse, buildPage } from '../responses';
import { getPublicName } from '../users';

const derivePhotoItems = (team, checklist) => {
  const captures = team
    .listEntities('capture')
    .filter(({ projectId }) => projectId === checklist.projectId)
    .sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt));
  const findCapture = (item) => captures.find(({ checklistItemId }) => checklistItemId === item.id);
  const items = checklist.items.map((item) =>
    item.type === 'photo' ? applyFirstCapture(item, findCapture(item)) : item,
  );
  return { ...checklist, items };
};

const changeItems = ({ team, params }, getItems) => {
  const items = getItems(team.getEntity('checklist', params.checklistId).items);
  return derivePhotoItems(team, team.updateEntity('checklist', params.checklistId, { items }));
};

export const listChecklists = ({ team, query }) =>
  buildPage(
    team
      .listEntities('checklist')
      .filter(({ projectId }) => !query.projectId || projectId === query.projectId)
      .map((checklist) => derivePhotoItems(team, checklist))
      .reverse(),
  );

export const createChecklist = ({ team, body }) =>
  createEntityOnce(team, 'checklist', {
    templateId: null,
    createdAt: new Date().toISOString(),
    ...body,
    items: mergeItems([], body.items),
  });

export const getChecklist = ({ team, params }) =>
  derivePhotoItems(team, team.getEntity('checklist', params.checklistId));

export const updateChecklist = ({ team, params, body }) =>
  derivePhotoItems(team, team.updateEntity('checklist', params.checklistId, body));

export const deleteChecklist = ({ team, params }) =>
  team.deleteEntity('checklist', params.checklistId);

export const addChecklistItems = (context) =>
  buildCreatedResponse(changeItems(context, (items) => mergeItems(items, context.body.items)));

export const updateChecklistItem = (context) => {
  const { user, params, body } = context;
  const fields = { doneAt: new Date().toISOString(), scanFormat: TYPED_SCAN_FORMAT, ...body };
  const actor = { id: user.id, name: getPublicName(user) };
  return changeItems(context, (items) =>
    items.map((item) => (item.id === params.itemId ? applyItemFields(item, fields, actor) : item)),
  );
};

export const removeChecklistItem = (context) => {
  const { team, params } = context;
  const item = team
    .getEntity('checklist', params.checklistId)
    .items.find(({ id }) => id === params.itemId);
  if (item) team.saveEntity('removedChecklistItem', { id: item.id, item });
  return changeItems(context, (items) => items.filter(({ id }) => id !== params.itemId));
};

export const restoreChecklistItem = (context) => {
  const { item } = context.team.getEntity('removedChecklistItem', context.params.itemId);
  return changeItems(context, (items) => mergeItems(items, [item]));
};
