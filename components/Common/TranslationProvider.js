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

  // A new `today` renders each "Today" and "Yesterday" again after a night in the background.
  const today = useSyncExternalStore(appState.subscribe, () =>
    translator.getLocalDay(clock.getNowMs()),
  );
  const value = useMemo(() => ({ ...translator, today }), [translator, today]);

  return <TranslationContext value={value}>{children}</TranslationContext>;
};

export default TranslationProvider;
