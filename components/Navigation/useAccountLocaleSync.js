import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { updateProfile } from '../../tools/actions/updateProfile';
import { useConnectivity } from '../../tools/hooks/useConnectivity';
import { useRuntime } from '../../tools/hooks/useRuntime';
import { useAccount } from '../../tools/hooks/useStores';
import { useTranslation } from '../../tools/hooks/useTranslation';

/**
 * Keeps the account's locale, which the server uses for mail and reports, equal to the app's
 * language. A failed request is repeated on the next reconnection or launch.
 */
export const useAccountLocaleSync = () => {
  const runtime = useRuntime();
  const { language } = useTranslation();
  const { isOnline } = useConnectivity();
  const accountLocale = useAccount((account) => account.user?.locale);
  const { mutate: saveLocale } = useMutation({
    mutationFn: (locale) => updateProfile(runtime, { locale }),
  });

  useEffect(() => {
    if (isOnline && accountLocale && accountLocale !== language) saveLocale(language);
  }, [accountLocale, isOnline, language, saveLocale]);
};
