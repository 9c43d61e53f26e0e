import { applyItemFields, computeProgress, mergeItems } from '../../../tools/domain/checklistItems';

const LUIS = { id: 'luis', name: 'Luis' };
const DANA = { id: 'dana', name: 'Dana' };
const CHECK = { done: true, doneAt: '2027-01-08T09:12:00-06:00' };
const [OPEN_ITEM] = mergeItems([], [{ id: 'b', title: 'Ladder', type: 'check', order: 1 }]);
const DONE_ITEM = applyItemFields(OPEN_ITEM, CHECK, LUIS);
const NOT_APPLICABLE_ITEM = applyItemFields(DONE_ITEM, { isNotApplicable: true }, DANA);

it('keeps the first author when an item is checked twice', () => {
  expect(applyItemFields(DONE_ITEM, CHECK, DANA).doneByName).toBe('Luis');
});

it('restores the completion of an item that is needed again', () => {
  expect(applyItemFields(NOT_APPLICABLE_ITEM, { isNotApplicable: false }, DANA)).toEqual(DONE_ITEM);
});

it('leaves not applicable items out of the progress', () => {
  expect(computeProgress([OPEN_ITEM, DONE_ITEM, NOT_APPLICABLE_ITEM])).toEqual({
    doneCount: 1,
    openCount: 1,
    totalCount: 2,
  });
});

it('inserts an item by its order', () => {
  expect(mergeItems([OPEN_ITEM], [{ id: 'c', order: 0 }])).toMatchObject([
    { id: 'c' },
    { id: 'b' },
  ]);
});

it('keeps the stored item when the same id is added again', () => {
  expect(mergeItems([DONE_ITEM], [OPEN_ITEM])).toEqual([DONE_ITEM]);
});
