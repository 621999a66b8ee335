import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes the screen reader speak `message` when it appears or changes on the focused screen. */
export function useAnnouncement(message: string | null | undefined): void {
  // `undefined` in an overlay and on Sign-in, which are outside the navigators.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (message && (navigation?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
