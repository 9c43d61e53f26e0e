const IDENTIFIER_PATTERN = /^[A-Za-z_]{1,60}$/;
const STACK_FRAME_PATTERN = /^\s+at /;

const isIdentifier = (value) => typeof value === 'string' && IDENTIFIER_PATTERN.test(value);

// A message can quote a caption, address, email or token, and no pattern finds them all.
// Only the error's type, code and stack frames are kept.
const scrubError = (error) => {
  const { name, code, message, stack } = error instanceof Error ? error : {};
  const summary = [name, code].filter(isIdentifier).join(' ') || 'UnknownError';
  const frames = String(stack)
    .replace(`: ${message}`, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  return Object.assign(new Error(summary), { stack: [summary, ...frames].join('\n') });
};

export const createCrashReporter = ({ hasFirebase }) => {
  if (!hasFirebase) return { recordError: () => {} };

  // Without the service files the native module is not linked, and loading the package throws.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  // This call installs Crashlytics' global handler, so the scrubbing handler is set after it.
  const crashlytics = getCrashlytics();

  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const reportUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      reportUncaughtError(scrubError(error), isFatal),
    );
  }

  return { recordError: (error) => recordError(crashlytics, scrubError(error)) };
};
