import { createStore } from 'zustand/vanilla';

export const createSyncStore = () =>
  createStore(() => ({
    /** The error with which the server last refused an edit, which the phone then undid. */
    refusedEditError: null,
    /** The error that ended the latest pull, or null when it succeeded. */
    pullError: null,
  }));
