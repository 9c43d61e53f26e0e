// Mirrors server/checklists, so that an offline edit shows what the server will answer.

const NO_COMPLETION = { doneAt: null, doneBy: null, doneByName: null };
const NO_SCAN = { scanValue: null, scanFormat: null };
const OPEN_ITEM_FIELDS = {
  ...NO_COMPLETION,
  ...NO_SCAN,
  done: false,
  isNotApplicable: false,
  captureId: null,
};

const refreshDoneFlag = (item) => ({
  ...item,
  done: item.doneAt !== null && !item.isNotApplicable,
});

const buildCompletionChanges = (item, fields, actor) => {
  const { done, doneAt, scanValue, scanFormat } = fields;
  const completion = { doneAt, doneBy: actor.id, doneByName: actor.name };
  if (scanValue) return { ...completion, scanValue, scanFormat };
  if (done) return item.doneAt ? {} : completion;
  const isReopened = done === false || scanValue === null;
  return isReopened ? { ...NO_COMPLETION, ...NO_SCAN } : {};
};

/** Returns `item` after `actor`, {id, name}, has changed `fields`. */
export const applyItemFields = (item, fields, actor) =>
  refreshDoneFlag({
    ...item,
    title: fields.title ?? item.title,
    isNotApplicable: fields.isNotApplicable ?? item.isNotApplicable,
    ...buildCompletionChanges(item, fields, actor),
  });

/** Returns a photo item as its oldest live capture completes it, or open without one. */
export const applyFirstCapture = (item, capture) =>
  refreshDoneFlag({
    ...item,
    captureId: capture?.id ?? null,
    doneAt: capture?.takenAt ?? null,
    doneBy: capture?.authorId ?? null,
    doneByName: capture?.authorName ?? null,
  });

/** Returns `items` and those of `newItems` that they lack, sorted as the server sorts them. */
export const mergeItems = (items, newItems) => {
  const itemIds = new Set(items.map(({ id }) => id));
  const addedItems = newItems
    .filter(({ id }) => !itemIds.has(id))
    .map((item) => ({ ...OPEN_ITEM_FIELDS, ...item }));
  return [...items, ...addedItems].sort((a, b) => a.order - b.order || a.id.localeCompare(b.id));
};

/** Copies each item's title and type, and numbers the copies from `firstOrder`. */
export const numberItems = (items, firstOrder = 0) =>
  items.map(({ title, type }, index) => ({ title, type, order: firstOrder + index }));

export const isItemOpen = (item) => !item.done && !item.isNotApplicable;

export const listOpenPhotoItems = (items) =>
  items.filter((item) => item.type === 'photo' && isItemOpen(item));

/** A not applicable item is in none of the counts. */
export const computeProgress = (items) => {
  const doneCount = items.filter((item) => item.done).length;
  const openCount = items.filter(isItemOpen).length;
  return { doneCount, openCount, totalCount: doneCount + openCount };
};
