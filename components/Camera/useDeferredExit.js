import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Postpones going back until isBusy is false, and calls onExitRequest when it does so. */
export const useDeferredExit = (isBusy, onExitRequest) => {
  const navigation = useNavigation();
  const exitActionRef = useRef(null);

  usePreventRemove(isBusy, ({ data }) => {
    exitActionRef.current = data.action;
    onExitRequest();
  });

  useEffect(() => {
    if (isBusy || !exitActionRef.current) return;
    navigation.dispatch(exitActionRef.current);
    exitActionRef.current = null;
  }, [isBusy, navigation]);
};
