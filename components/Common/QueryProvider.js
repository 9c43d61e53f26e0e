import {
  QueryClient,
  QueryClientProvider,
  focusManager,
  onlineManager,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { useServices } from '../../tools/hooks/useRuntime';
import { useAccount } from '../../tools/hooks/useStores';

// Offline, a request fails at once with a message instead of pausing behind a skeleton.
const DEFAULT_OPTIONS = {
  queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
  mutations: { networkMode: 'always', gcTime: 0 },
};

const AccountQueryProvider = ({ children }) => {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: DEFAULT_OPTIONS }));

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
};

/** Each account gets its own cache and its own mount of the screens below. */
const QueryProvider = ({ children }) => {
  const { appState } = useServices();
  const { isOnline } = useConnectivity();
  const userId = useAccount((account) => account.user?.id);

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(
    () => appState.subscribe((isForeground) => focusManager.setFocused(isForeground)),
    [appState],
  );

  return <AccountQueryProvider key={userId}>{children}</AccountQueryProvider>;
};

export default QueryProvider;
