import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { listOpenPhotoItems } from '../../../tools/domain/checklistItems';

const findNextItem = (items, passedIds) =>
  listOpenPhotoItems(items).find(({ id }) => !passedIds.includes(id));

/**
 * Steps through the open photo items. It advances at the shutter's tap, before the save, so that
 * quick taps go to successive items. The state is in a store because a tap can precede a render.
 */
export const useItemSequence = (items) => {
  // passedIds holds the items that were skipped, or shot and not yet reported as done.
  const [store] = useState(() =>
    createStore(() => ({ passedIds: [], lastItem: null, pendingCount: 0 })),
  );
  const { passedIds, lastItem, pendingCount } = useStore(store);
  const nextItem = findNextItem(items, passedIds);

  // Forgetting a done item returns it to the sequence if its photo is deleted.
  useEffect(() => {
    const doneIds = new Set(items.filter((item) => item.done).map(({ id }) => id));
    store.setState((state) => ({ passedIds: state.passedIds.filter((id) => !doneIds.has(id)) }));
  }, [items, store]);

  const passItem = () =>
    store.setState((state) => {
      const item = findNextItem(items, state.passedIds);
      return item ? { passedIds: [...state.passedIds, item.id], lastItem: item } : state;
    });

  const changePendingCount = (change) =>
    store.setState((state) => ({ pendingCount: state.pendingCount + change }));

  // A tap after the last item, while its photo is being saved, adds a photo to that item.
  const startShot = () => {
    changePendingCount(1);
    passItem();
    return { checklistItemId: store.getState().lastItem?.id ?? null };
  };

  const cancelShot = ({ checklistItemId }) => {
    store.setState((state) => ({
      passedIds: state.passedIds.filter((id) => id !== checklistItemId),
    }));
    changePendingCount(-1);
  };

  return {
    item: nextItem ?? lastItem,
    isFinished: !nextItem && pendingCount === 0,
    skipItem: passItem,
    startShot,
    finishShot: () => changePendingCount(-1),
    cancelShot,
  };
};
