import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAccount } from '../../tools/hooks/useStores';
import { selectRoutes } from './routes';

const Stack = createNativeStackNavigator();

const RootStack = () => {
  const routes = useAccount(selectRoutes);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {routes.map((route) => (
        <Stack.Screen key={route.name} {...route} />
      ))}
    </Stack.Navigator>
  );
};

export default RootStack;
