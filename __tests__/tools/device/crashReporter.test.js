import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from '../../../tools/device/crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({ isCrashlyticsCollectionEnabled: true })),
  recordError: jest.fn(),
}));

const PRIVATE_MESSAGE = 'Cannot save "water stain\n  at 12 Oak St" for dana@example.test';
const PRIVATE_PATTERN = /stain|Oak|dana/;

beforeEach(() => {
  jest.clearAllMocks();
  let globalHandler = jest.fn();
  global.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => {
      globalHandler = handler;
    },
  };
});

it('does not start Crashlytics without the service files', () => {
  createCrashReporter({ hasFirebase: false }).recordError(new Error('Failure'));

  expect(getCrashlytics).not.toHaveBeenCalled();
});

it('reports the type and stack frames without the message', () => {
  createCrashReporter({ hasFirebase: true }).recordError(new TypeError(PRIVATE_MESSAGE));

  const [, { message, stack }] = recordError.mock.calls[0];
  expect(message).toBe('TypeError');
  expect(stack).toContain('crashReporter.test.js');
  expect(stack).not.toMatch(PRIVATE_PATTERN);
});

it.each([
  ['error', new Error(PRIVATE_MESSAGE)],
  ['string', PRIVATE_MESSAGE],
])("scrubs an uncaught %s before Crashlytics' handler gets it", (_type, thrownValue) => {
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  createCrashReporter({ hasFirebase: true });

  ErrorUtils.getGlobalHandler()(thrownValue, true);

  const [{ message, stack }, isFatal] = crashlyticsHandler.mock.calls[0];
  expect(`${message} ${stack}`).not.toMatch(PRIVATE_PATTERN);
  expect(isFatal).toBe(true);
});
