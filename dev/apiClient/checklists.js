import { randomUUID } from 'node:crypto';

// An item is a title, for a photo item, or [title, type].
const buildItems = (items) =>
  items.map((item, order) => {
    const [title, type = 'photo'] = [item].flat();
    return { title, type, order };
  });

export const createTemplate = (account, { name = 'Solar install', items = [] } = {}) =>
  account.api.post('/checklist-templates', { id: randomUUID(), name, items: buildItems(items) });

export const createChecklist = (account, { name = 'Roof inspection', items = [], ...fields }) =>
  account.api.post('/checklists', {
    id: randomUUID(),
    name,
    items: buildItems(items).map((item) => ({ id: randomUUID(), ...item })),
    ...fields,
  });

export const getItemPath = (checklist, index) =>
  `/checklists/${checklist.id}/items/${checklist.items[index].id}`;

export const fetchItems = async (account, checklist) =>
  (await account.api.get(`/checklists/${checklist.id}`)).items;
