import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAccount } from '../../tools/hooks/useStores';
import AnnotationFlattener from '../Annotation/AnnotationFlattener';
import { selectRoutes } from './routes';

const Stack = createNativeStackNavigator();

const RootStack = () => {
  const routes = useAccount(selectRoutes);
  const hasTeam = useAccount((account) => Boolean(account.session?.teamId));

  return (
    <>
      {hasTeam && <AnnotationFlattener />}
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {routes.map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </>
  );
};

export default RootStack;
