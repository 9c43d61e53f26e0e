import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { useBackButton } from '../Common/useBackButton';

const toggleEntries = (capturesById, captures) => {
  const result = new Map(capturesById);
  const areAllSelected = captures.every(({ id }) => result.has(id));
  for (const capture of captures) {
    if (areAllSelected) result.delete(capture.id);
    else result.set(capture.id, capture);
  }
  return result;
};

/** A grid's selection mode. selectedIds is undefined outside it, as CaptureGrid expects. */
export const useCaptureSelection = () => {
  const isFocused = useIsFocused();
  const [capturesById, setCapturesById] = useState(null);
  const isSelecting = capturesById !== null;

  /** Selects the captures, or deselects them if all were selected. It also enters the mode. */
  const toggleCaptures = useCallback(
    (captures) => setCapturesById((current) => toggleEntries(current, captures)),
    [],
  );
  const toggleCapture = useCallback((capture) => toggleCaptures([capture]), [toggleCaptures]);

  useBackButton(isSelecting && isFocused, () => setCapturesById(null));

  return useMemo(
    () => ({
      isSelecting,
      selectedIds: capturesById ? new Set(capturesById.keys()) : undefined,
      selectedCaptures: [...(capturesById?.values() ?? [])],
      toggleCapture,
      toggleCaptures,
      startSelecting: () => setCapturesById(new Map()),
      stopSelecting: () => setCapturesById(null),
    }),
    [capturesById, isSelecting, toggleCapture, toggleCaptures],
  );
};
