import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

export const useAccount = (selector) => useStore(useRuntime().stores.account, selector);

export const useNetwork = (selector) => useStore(useRuntime().stores.network, selector);

export const useSettings = (selector) => useStore(useRuntime().stores.settings, selector);

export const useSyncState = (selector) => useStore(useRuntime().stores.sync, selector);

export const useUploads = (selector) => useStore(useRuntime().stores.uploads, selector);
