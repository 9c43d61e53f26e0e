import { useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../tools/hooks/useRuntime';
import { useSettings } from '../../tools/hooks/useStores';
import { TranslationContext } from '../../tools/hooks/useTranslation';
import { createTranslator } from '../../tools/i18n/createTranslator';

const TranslationProvider = ({ children }) => {
  const { appState, clock, localization } = useServices();
  const languageSetting = useSettings((settings) => settings.language);

  // The phone's language and time zone can change while the app is in the background.
  const getDeviceLocale = useShallow(() => localization.getLocale());
  const deviceLocale = useSyncExternalStore(appState.subscribe, getDeviceLocale);
  const timeZone = useSyncExternalStore(appState.subscribe, () => localization.getTimeZone());

  const translator = useMemo(
    () => createTranslator({ languageSetting, deviceLocale, timeZone, clock }),
    [languageSetting, deviceLocale, timeZone, clock],
  );

  return <TranslationContext value={translator}>{children}</TranslationContext>;
};

export default TranslationProvider;
