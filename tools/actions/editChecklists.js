import { getEntity } from '../database/entities';
import { getCurrentTime } from '../domain/captureTime';
import { numberItems } from '../domain/checklistItems';
import { commitEdit } from '../sync/enqueueEdits';

const commitChecklistEdit = (session, operation, checklistId, payload) =>
  commitEdit(session, { operation, entityId: checklistId, payload });

const buildItems = ({ services }, items, firstOrder) =>
  numberItems(items, firstOrder).map((item) => ({ id: services.createId(), ...item }));

/** Creates a checklist with copies of `items`, [{title, type}], and returns its id. */
export const createChecklist = async (
  session,
  { projectId, name, templateId = null, items = [] },
) => {
  const { clock, createId } = session.services;
  const id = createId();
  await commitChecklistEdit(session, 'createChecklist', id, {
    id,
    projectId,
    name,
    templateId,
    items: buildItems(session, items),
    createdAt: getCurrentTime(clock),
  });
  return id;
};

export const renameChecklist = (session, { checklistId, name }) =>
  commitChecklistEdit(session, 'updateChecklist', checklistId, { name });

export const deleteChecklist = (session, { checklistId }) =>
  commitChecklistEdit(session, 'deleteChecklist', checklistId);

/** Appends `items`, [{title, type}]. */
export const addItems = async (session, { checklistId, items }) => {
  const { database, teamId } = session;
  const checklist = await getEntity(database, { teamId, entityType: 'checklist', id: checklistId });
  const firstOrder = (checklist.items.at(-1)?.order ?? -1) + 1;
  await commitChecklistEdit(session, 'addChecklistItems', checklistId, {
    items: buildItems(session, items, firstOrder),
  });
};

/** Pass only the changed fields, so that a teammate's edits to the others survive. */
export const updateItem = (session, { checklistId, itemId, fields }) => {
  const { id, displayName } = session.stores.account.getState().user;
  const payload = { itemId, fields, actor: { id, name: displayName } };
  return commitChecklistEdit(session, 'updateChecklistItem', checklistId, payload);
};

export const setItemChecked = (session, { isChecked, ...ids }) =>
  updateItem(session, {
    ...ids,
    fields: { done: isChecked, doneAt: getCurrentTime(session.services.clock) },
  });

export const saveItemScan = (session, { value, format, ...ids }) =>
  updateItem(session, {
    ...ids,
    fields: {
      // A binary code may hold NUL, which PostgreSQL cannot store as text.
      scanValue: value.replaceAll('\0', '\ufffd'),
      scanFormat: format,
      doneAt: getCurrentTime(session.services.clock),
    },
  });

export const removeItem = (session, { checklistId, itemId }) =>
  commitChecklistEdit(session, 'removeChecklistItem', checklistId, { itemId });

export const restoreItem = (session, { checklistId, item }) =>
  commitChecklistEdit(session, 'restoreChecklistItem', checklistId, { removedItem: item });
