import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { updateProfile } from '../../tools/actions/updateProfile';
import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { useRuntime } from '../../tools/hooks/useRuntime';
import { useTranslation } from '../../tools/hooks/useTranslation';

/**
 * Keeps the account's locale, which the server uses for mail and reports, equal to the app's
 * language. A failed request is repeated on the next reconnection or launch.
 */
export const useAccountLocaleSync = () => {
  const runtime = useRuntime();
  const { language } = useTranslation();
  const { isOnline } = useConnectivity();
  const { mutate: saveLocale } = useMutation({
    mutationFn: (locale) => updateProfile(runtime, { locale }),
  });

  useEffect(() => {
    // Not a subscription: two phones in different languages would overwrite each other forever.
    const { user } = runtime.stores.account.getState();
    if (isOnline && user && user.locale !== language) saveLocale(language);
  }, [isOnline, language, runtime, saveLocale]);
};
