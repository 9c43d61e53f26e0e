import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { usePermission } from '../../tools/hooks/usePermission';
import { useAccount } from '../../tools/hooks/useStores';
import { useTheme } from '../../tools/hooks/useTheme';
import SheetProvider from '../Common/SheetProvider';
import RootStack from './RootStack';
import { useAccountLocaleSync } from './useAccountLocaleSync';
import { useMembershipToasts } from './useMembershipToasts';
import { useRefusedEditToast } from './useRefusedEditToast';

const buildNavigationTheme = ({ isDark, colors }) => ({
  dark: isDark,
  fonts: DefaultTheme.fonts,
  colors: { ...colors, card: colors.surface, notification: colors.warning },
});

const AppNavigation = () => {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const teamId = useAccount((account) => account.teamId);
  const canEdit = usePermission('edit');
  useAccountLocaleSync();
  useMembershipToasts();
  useRefusedEditToast();

  // The key closes the screens of the previous team, and the editors of a demoted member.
  return (
    <NavigationContainer key={`${teamId}:${canEdit}`} theme={navigationTheme}>
      <SheetProvider>
        <RootStack />
      </SheetProvider>
    </NavigationContainer>
  );
};

export default AppNavigation;
