import { useState } from 'react';
import { createStore } from 'zustand';

/**
 * Returns a store of {text, setText} that outlasts a sheet's content, so closing the sheet keeps
 * the text. A prop would reach that content one render late, which moves the caret.
 */
export const useDraftStore = () => {
  const [draftStore] = useState(() =>
    createStore((setState) => ({ text: '', setText: (text) => setState({ text }) })),
  );
  return draftStore;
};
