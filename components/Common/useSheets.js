import { useState } from 'react';

/** Shows one of a component's sheets at a time. Spread getSheetProps(name) on each. */
export const useSheets = (initialName = null) => {
  const [visibleName, setVisibleName] = useState(initialName);

  const getSheetProps = (name) => ({
    isVisible: visibleName === name,
    // A sheet may close itself after it has opened the next one.
    onClose: () => setVisibleName((currentName) => (currentName === name ? null : currentName)),
  });

  return { openSheet: setVisibleName, getSheetProps };
};
