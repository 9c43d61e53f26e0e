import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { useServices } from '../../tools/hooks/useRuntime';
import ErrorBoundary from './ErrorBoundary';
import QueryProvider from './QueryProvider';
import ThemeProvider from './ThemeProvider';
import ToastProvider from './ToastProvider';
import TranslationProvider from './TranslationProvider';

/** The providers between the runtime and the navigator. */
const AppProviders = ({ children }) => {
  const { crashReporter } = useServices();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <TranslationProvider>
              <ErrorBoundary onError={(error) => crashReporter.recordError(error)}>
                <ToastProvider>
                  <QueryProvider>{children}</QueryProvider>
                </ToastProvider>
              </ErrorBoundary>
            </TranslationProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default AppProviders;
