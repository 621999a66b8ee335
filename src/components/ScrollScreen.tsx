import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Screen } from './Screen';
import { ScreenHeader, useIsScrolled } from './ScreenHeader';
import { useBottomOffset, useTabBarPadding } from './useBottomOffset';

interface ScrollScreenProps {
  title: string;
  /** Leave it out on a tab. */
  onBack?: () => void;
  isModal?: boolean;
  children: ReactNode;
}

/** A screen whose whole content scrolls below its header. */
export function ScrollScreen({
  title,
  onBack,
  isModal,
  children,
}: ScrollScreenProps): ReactElement {
  const [isScrolled, handleScroll] = useIsScrolled();
  const bottomOffset = useBottomOffset();
  const tabBarPadding = useTabBarPadding();
  return (
    <Screen isModal={isModal}>
      <ScreenHeader title={title} onBack={onBack} isScrolled={isScrolled} />
      <ScrollView
        contentContainerStyle={{ paddingBottom: onBack ? bottomOffset : tabBarPadding }}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
