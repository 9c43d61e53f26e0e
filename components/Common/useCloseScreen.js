import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that goes back, unless the user has left while a save was finishing. */
export const useCloseScreen = () => {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
};
