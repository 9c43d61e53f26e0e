import { createStore } from 'zustand';

import { createEditorState } from '../../tools/domain/annotationEditor';

/**
 * A store of the editor's state, with runTransition(transition, params). Each part subscribes to
 * its own slice, so a drag re-renders only the dragged shape.
 */
export const createEditor = (shapes) => {
  const store = createStore(() => createEditorState(shapes));
  const runTransition = (transition, params) =>
    store.setState((state) => transition(state, params));
  return { ...store, runTransition };
};
