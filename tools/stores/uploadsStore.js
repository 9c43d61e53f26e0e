import { createStore } from 'zustand/vanilla';

/** sentBytesById has an entry for each upload that is being sent right now. */
export const createUploadsStore = () => createStore(() => ({ sentBytesById: {} }));

export const setUploadProgress = (store, uploadId, sentBytes) =>
  store.setState(({ sentBytesById }) => ({
    sentBytesById: { ...sentBytesById, [uploadId]: sentBytes },
  }));

export const clearUploadProgress = (store, uploadId) =>
  store.setState(({ sentBytesById: { [uploadId]: sentBytes, ...sentBytesById } }) => ({
    sentBytesById,
  }));
