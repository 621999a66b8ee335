import type { NavigationContainerRef } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useRuntime } from '../context/RuntimeContext';
import type { RequestUpgrade } from '../context/UpgradeContext';
import type { StackParamList } from './routes';

/** Returns the `RequestUpgrade` whose promises resolve when `isPaywallOpen` becomes false. */
export function usePaywall(
  navigation: Pick<NavigationContainerRef<StackParamList>, 'navigate'>,
  isPaywallOpen: boolean,
): RequestUpgrade {
  const { billing } = useRuntime();
  const resolversRef = useRef<Array<(hasPro: boolean) => void>>([]);

  useEffect(() => {
    if (!isPaywallOpen) {
      const hasPro = billing.store.getState().tier === 'pro';
      resolversRef.current.splice(0).forEach(resolve => resolve(hasPro));
    }
  }, [isPaywallOpen, billing]);

  return useCallback(
    feature =>
      new Promise(resolve => {
        // After a double tap only the last caller continues, so that its action runs once.
        resolversRef.current.splice(0).forEach(resolveEarlier => resolveEarlier(false));
        resolversRef.current.push(resolve);
        Keyboard.dismiss();
        navigation.navigate('Paywall', { feature });
      }),
    [navigation],
  );
}
