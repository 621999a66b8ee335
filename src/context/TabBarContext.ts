import { createContext, useEffect } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';

export const TabBarContext = createContext<((isHidden: boolean) => void) | null>(null);

/** Hides the tab bar while `isActive`, so that the screen can show its own `BottomBar`. */
export function useReplaceTabBar(isActive: boolean): void {
  const setIsTabBarHidden = useRequiredContext(TabBarContext, 'TabBarContext');
  useEffect(() => {
    if (isActive) {
      setIsTabBarHidden(true);
      return () => setIsTabBarHidden(false);
    }
  }, [isActive, setIsTabBarHidden]);
}
