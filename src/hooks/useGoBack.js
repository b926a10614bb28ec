import { useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** Leaves this screen, and only this one however often it is called. */
export function useGoBack() {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
