import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { act, configure, render, userEvent } from '@testing-library/react-native';

import App from '../../App';
import AppProviders from '../../components/Common/AppProviders';
import SheetProvider from '../../components/Common/SheetProvider';
import RootStack from '../../components/Navigation/RootStack';
import { createFakeCameraView } from '../../dev/fakes/node/createFakeCameraView';
import { RuntimeContext } from '../../tools/hooks/useRuntime';
import { startPhone } from './startPhone';

// expo-video extends a native class when it is imported, and Jest has none.
jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer: (source) => ({
    source,
    play: jest.fn(),
    addListener: () => ({ remove: jest.fn() }),
  }),
}));

configure({ asyncUtilTimeout: 10_000 });

// Live queries and sync update the screens at any moment, so tests wait with findBy* and waitFor
// instead of wrapping each update in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Like startPhone, with a fake camera view for the screens. */
export const startScreenPhone = (options) =>
  startPhone({
    ...options,
    extendServices: (device) => ({ CameraView: createFakeCameraView(device) }),
  });

/**
 * Renders the real navigator at the stack route `name`, above the tabs. For a tab, pass 'Tabs' and
 * {screen}. Returns {user, navigation}.
 */
export const renderScreen = (phone, name, params) => {
  const navigation = createNavigationContainerRef();
  const baseRoutes = name === 'Tabs' ? [] : [{ name: 'Tabs', params: { screen: 'Account' } }];
  render(
    <RuntimeContext value={phone.runtime}>
      <AppProviders>
        <NavigationContainer
          ref={navigation}
          initialState={{ routes: [...baseRoutes, { name, params }] }}
        >
          <SheetProvider>
            <RootStack />
          </SheetProvider>
        </NavigationContainer>
      </AppProviders>
    </RuntimeContext>,
  );
  return { user: userEvent.setup(), navigation };
};

/** Renders the whole app as it opens. Returns {user}. */
export const renderApp = async (phone) => {
  render(<App services={phone.runtime.services} />);
  await act(() => Promise.resolve());
  return { user: userEvent.setup() };
};
