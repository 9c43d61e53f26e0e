import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import AppProviders from '../../../components/Common/AppProviders';
import Button from '../../../components/Common/Button';
import ConfirmSheet from '../../../components/Common/ConfirmSheet';
import PromptSheet from '../../../components/Common/PromptSheet';
import SheetProvider from '../../../components/Common/SheetProvider';
import { useAsyncAction } from '../../../components/Common/useAsyncAction';
import { useDiscardGuard } from '../../../components/Common/useDiscardGuard';
import { useToast } from '../../../components/Common/useToast';
import { createMemoryServer } from '../../../dev/memoryServer/createMemoryServer';
import { RuntimeContext } from '../../../tools/hooks/useRuntime';
import { startScreenPhone } from '../../support/renderScreen';

const Stack = createNativeStackNavigator();

const renderControl = async (element) => {
  const phone = await startScreenPhone({ server: createMemoryServer() });
  const navigation = createNavigationContainerRef();
  render(
    <RuntimeContext value={phone.runtime}>
      <AppProviders>
        <NavigationContainer
          ref={navigation}
          initialState={{ routes: [{ name: 'Previous' }, { name: 'Current' }] }}
        >
          <SheetProvider>
            <Stack.Navigator>
              <Stack.Screen name="Previous" component={View} />
              <Stack.Screen name="Current">{() => element}</Stack.Screen>
            </Stack.Navigator>
          </SheetProvider>
        </NavigationContainer>
      </AppProviders>
    </RuntimeContext>,
  );
  return { phone, navigation };
};

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

afterEach(() => jest.restoreAllMocks());

describe('ConfirmSheet', () => {
  const OpenSheet = ({ onConfirm }) => {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <>
        <Button label="Behind" />
        <ConfirmSheet
          isVisible={isVisible}
          title="Delete it?"
          confirmLabel="Delete"
          onConfirm={onConfirm}
          onClose={() => setIsVisible(false)}
        />
      </>
    );
  };

  it('hides the screen behind it from screen readers', async () => {
    await renderControl(<OpenSheet />);

    await screen.findByText('Delete it?');
    expect(screen.queryByRole('button', { name: 'Behind' })).toBeNull();
  });

  it('closes when its action succeeds', async () => {
    await renderControl(<OpenSheet onConfirm={() => Promise.resolve()} />);

    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: 'Behind' })).toBeOnTheScreen();
  });

  it('stays open with the cause when its action fails', async () => {
    await renderControl(<OpenSheet onConfirm={() => Promise.reject({ code: 'not_found' })} />);

    await pressButton('Delete');

    expect(await screen.findByText('This is no longer there.')).toBeOnTheScreen();
    expect(screen.getByText('Delete it?')).toBeOnTheScreen();
  });

  it('closes on the Android back button', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderControl(<OpenSheet />);
    const [, handleBackPress] = addListener.mock.lastCall;

    act(() => void handleBackPress());

    expect(await screen.findByRole('button', { name: 'Behind' })).toBeOnTheScreen();
  });
});

describe('PromptSheet', () => {
  it('closes with typed text once the user confirms the discard', async () => {
    const onClose = jest.fn();
    await renderControl(<PromptSheet isVisible title="Edit" label="Caption" onClose={onClose} />);
    await userEvent.paste(await screen.findByLabelText('Caption'), 'Cracked flashing');
    await pressButton('Close');

    await pressButton('Discard');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('PromptSheet on Android', () => {
  const openPrompt = async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    await renderControl(<PromptSheet isVisible title="Edit" label="Caption" onClose={onClose} />);
    const pressBackButton = () => act(() => void addListener.mock.lastCall[1]());
    return { onClose, pressBackButton };
  };

  it('closes on the back button while its text is unchanged', async () => {
    const { onClose, pressBackButton } = await openPrompt();

    pressBackButton();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('keeps typed text when the user declines to discard it', async () => {
    const { onClose, pressBackButton } = await openPrompt();
    await userEvent.paste(await screen.findByLabelText('Caption'), 'Cracked flashing');

    pressBackButton();
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Caption')).toHaveDisplayValue('Cracked flashing');
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('useAsyncAction', () => {
  const ActionButton = ({ action }) => (
    <Button label="Run" onPress={useAsyncAction(action).runAction} />
  );

  it('ignores a tap while the action is pending', async () => {
    const action = jest.fn(() => new Promise(() => {}));
    await renderControl(<ActionButton action={action} />);
    await pressButton('Run');

    await pressButton('Run');

    expect(action).toHaveBeenCalledTimes(1);
  });

  it('shows a failure as a toast', async () => {
    await renderControl(<ActionButton action={() => Promise.reject({ code: 'too_large' })} />);

    await pressButton('Run');

    expect(await screen.findByText('This file is too large.')).toBeOnTheScreen();
  });
});

describe('Toast', () => {
  const DeleteButton = ({ onUndo }) => {
    const showToast = useToast();
    return <Button label="Delete" onPress={() => showToast({ message: 'Deleted', onUndo })} />;
  };

  it('runs its undo action and disappears', async () => {
    const onUndo = jest.fn();
    await renderControl(<DeleteButton onUndo={onUndo} />);
    await pressButton('Delete');

    await pressButton('Undo');

    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Deleted')).toBeNull();
  });
});

describe('useDiscardGuard', () => {
  const DirtyForm = () => {
    const { allowLeaving, discardSheet } = useDiscardGuard(true);
    return (
      <>
        <Button label="Save" onPress={allowLeaving} />
        {discardSheet}
      </>
    );
  };

  it.each([
    ['Keep editing', 'Current'],
    ['Discard', 'Previous'],
  ])('after %s shows the %s screen', async (answer, expectedRouteName) => {
    const { navigation } = await renderControl(<DirtyForm />);
    act(() => navigation.goBack());

    await pressButton(answer);

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe(expectedRouteName));
  });

  it('does not ask after allowLeaving', async () => {
    const { navigation } = await renderControl(<DirtyForm />);
    await pressButton('Save');

    act(() => navigation.goBack());

    expect(navigation.getCurrentRoute().name).toBe('Previous');
  });
});

describe('ErrorBoundary', () => {
  it('reports a render error and offers a retry', async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const error = new Error('Render failed');
    const BrokenScreen = () => {
      throw error;
    };

    const { phone } = await renderControl(<BrokenScreen />);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(phone.controls.getRecordedErrors()).toEqual([error]);
  });
});
