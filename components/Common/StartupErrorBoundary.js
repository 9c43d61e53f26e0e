import { useState } from 'react';

import { TranslationContext } from '../../tools/hooks/useTranslation';
import { createTranslator } from '../../tools/i18n/createTranslator';
import ErrorBoundary from './ErrorBoundary';

/** Catches a failure to start the runtime. Settings aren't loaded yet, so text follows the phone. */
const StartupErrorBoundary = ({ services: { clock, crashReporter, localization }, children }) => {
  const [translator] = useState(() =>
    createTranslator({ languageSetting: 'system', deviceLocale: localization.getLocale(), clock }),
  );

  return (
    <TranslationContext value={translator}>
      <ErrorBoundary onError={(error) => crashReporter.recordError(error)}>
        {children}
      </ErrorBoundary>
    </TranslationContext>
  );
};

export default StartupErrorBoundary;
