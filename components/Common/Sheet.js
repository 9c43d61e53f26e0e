import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { ThemeContext, useTheme } from '../../tools/hooks/useTheme';
import SheetPanel from './SheetPanel';
import { SheetContext } from './SheetProvider';

const SheetPortal = ({ onScrimPress, ...panelProps }) => {
  const id = useId();
  const { showSheet, hideSheet } = useContext(SheetContext);
  const theme = useTheme();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const closeSheet = () => panelProps.onClose();

  // The panel renders under SheetProvider, so the contexts of its screen are provided again.
  useLayoutEffect(() => {
    showSheet(id, {
      onBackPress: closeSheet,
      onScrimPress: onScrimPress ?? closeSheet,
      panel: (
        <ThemeContext value={theme}>
          <NavigationContext value={navigation}>
            <NavigationRouteContext value={route}>
              <SheetPanel {...panelProps} />
            </NavigationRouteContext>
          </NavigationContext>
        </ThemeContext>
      ),
    });
  });

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => hideSheet(id);
  }, [hideSheet, id]);

  return null;
};

/**
 * A bottom sheet, or on a tablet a centered dialog. Its children mount on each opening and keep
 * their last props while it closes.
 */
const Sheet = ({ isVisible, ...panelProps }) =>
  isVisible ? <SheetPortal {...panelProps} /> : null;

export default Sheet;
