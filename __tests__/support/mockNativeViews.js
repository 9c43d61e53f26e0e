jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The real icon loads its font after the first render, which would be an update outside act().
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

// Jest lays nothing out, so FlashList is told the sizes that decide how many rows it mounts.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// The preset's window is 750 points wide, at which screens use their tablet layout.
const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
require('react-native').Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });

// react-native-draggable-flatlist reads this deprecated export, whose getter prints a warning.
Object.defineProperty(require('react-native'), 'InteractionManager', {
  value: { runAfterInteractions: (callback) => setImmediate(callback) },
});
