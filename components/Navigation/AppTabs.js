import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

import { usePermission } from '../../tools/hooks/usePermission';
import { useAccount } from '../../tools/hooks/useStores';
import { useUnsentCount } from '../../tools/hooks/useUploadQueue';
import { useJoinLink } from './JoinLinkProvider';
import TabBar from './TabBar';
import { listTabs } from './tabs';

const Tabs = createBottomTabNavigator();

const AppTabs = ({ navigation }) => {
  const hasTeam = useAccount((account) => account.teamId !== null);
  const canCapture = usePermission('capture');
  const unsentCount = useUnsentCount();
  const { joinLink, clearJoinLink } = useJoinLink();

  useEffect(() => {
    if (!joinLink) return;
    navigation.push('Invite', { joinLink });
    clearJoinLink();
  }, [clearJoinLink, joinLink, navigation]);

  const tabs = listTabs({ hasTeam, canCapture, hasUnsentUploads: unsentCount > 0 });
  const homeTab = tabs.find((tab) => tab.name === 'Camera') ?? tabs[0];

  return (
    <Tabs.Navigator
      initialRouteName={homeTab.name}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} unsentCount={unsentCount} />}
    >
      {tabs.map((tab) => (
        <Tabs.Screen key={tab.name} {...tab} />
      ))}
    </Tabs.Navigator>
  );
};

export default AppTabs;
