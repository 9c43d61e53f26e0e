import {
  patchChecklist,
  patchItem,
  postChecklist,
  postItemRestore,
  postItems,
  requestChecklistDeletion,
  requestItemRemoval,
} from '../../api/checklists';
import { applyItemFields, mergeItems } from '../../domain/checklistItems';

const changeItems = (checklist, getItems) =>
  checklist && { ...checklist, items: getItems(checklist.items) };

export const checklistOperations = {
  createChecklist: {
    entityType: 'checklist',
    isCreate: true,
    getParentIds: ({ projectId }) => [projectId],
    applyPayload: (checklist, payload) =>
      checklist ?? { ...payload, items: mergeItems([], payload.items) },
    sendRequest: (client, { payload: { createdAt, ...checklist } }) =>
      postChecklist(client, checklist),
  },
  updateChecklist: {
    entityType: 'checklist',
    applyPayload: (checklist, fields) => checklist && { ...checklist, ...fields },
    sendRequest: (client, { entityId, payload }) => patchChecklist(client, entityId, payload),
  },
  deleteChecklist: {
    entityType: 'checklist',
    isDelete: true,
    applyPayload: () => null,
    sendRequest: (client, { entityId }) => requestChecklistDeletion(client, entityId),
  },
  addChecklistItems: {
    entityType: 'checklist',
    applyPayload: (checklist, payload) =>
      changeItems(checklist, (items) => mergeItems(items, payload.items)),
    sendRequest: (client, { entityId, payload }) => postItems(client, entityId, payload.items),
  },
  updateChecklistItem: {
    entityType: 'checklist',
    applyPayload: (checklist, { itemId, fields, actor }) =>
      changeItems(checklist, (items) =>
        items.map((item) => (item.id === itemId ? applyItemFields(item, fields, actor) : item)),
      ),
    sendRequest: (client, { entityId, payload }) =>
      patchItem(client, entityId, payload.itemId, payload.fields),
  },
  removeChecklistItem: {
    entityType: 'checklist',
    applyPayload: (checklist, { itemId }) =>
      changeItems(checklist, (items) => items.filter(({ id }) => id !== itemId)),
    sendRequest: (client, { entityId, payload }) =>
      requestItemRemoval(client, entityId, payload.itemId),
  },
  restoreChecklistItem: {
    entityType: 'checklist',
    applyPayload: (checklist, { removedItem }) =>
      changeItems(checklist, (items) => mergeItems(items, [removedItem])),
    sendRequest: (client, { entityId, payload }) =>
      postItemRestore(client, entityId, payload.removedItem.id),
  },
};
