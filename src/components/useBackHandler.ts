import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's Back while `isActive`. The handler that became active last is called. */
export function useBackHandler(isActive: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (isActive && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
      return () => subscription.remove();
    }
  }, [isActive]);
}
