import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { AppText } from '../components/AppText';
import { BottomBar, BottomBarItem } from '../components/BottomBar';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useWorkspace } from '../context/RuntimeContext';
import { isJobActive } from '../imports/queue/jobStates';
import { layout, radii } from '../theme/tokens';
import type { TabParamList } from './routes';

const MAX_BADGE_COUNT = 99;

const TABS = {
  Library: { labelKey: 'library.title', icon: 'library' },
  Queue: { labelKey: 'app.tabs.queue', icon: 'file-tray-full' },
  Settings: { labelKey: 'settings.title', icon: 'settings' },
} as const;

const AddButton = styled(Touchable)`
  align-items: center;
  justify-content: center;
  width: ${layout.bottomBarHeight}px;
  height: ${layout.bottomBarHeight}px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme }) => theme.colors.actionFill};
`;

const CountBadge = styled.View`
  position: absolute;
  top: 2px;
  left: 50%;
  align-items: center;
  justify-content: center;
  min-width: 18px;
  height: 18px;
  margin-left: 8px;
  padding: 0px 5px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme }) => theme.colors.accent};
`;

function useActiveJobCount(): number {
  const jobs = useStore(useWorkspace().queue.store, state => state.jobs);
  return useMemo(() => Object.values(jobs).filter(isJobActive).length, [jobs]);
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { shadows } = useTheme();
  const { drafts } = useWorkspace();
  const activeJobCount = useActiveJobCount();

  const addButton = (
    <AddButton
      aria-label={t('common.addSource')}
      style={shadows.medium}
      onPress={() => drafts.openPanel()}
    >
      <Icon name="add" size={28} color="actionText" />
    </AddButton>
  );

  return (
    <BottomBar role="tablist" accessory={addButton}>
      {state.routes.map(({ key, name }, index) => {
        const { labelKey, icon } = TABS[name as keyof TabParamList];
        const isSelected = index === state.index;
        const count = name === 'Queue' ? activeJobCount : 0;
        return (
          <BottomBarItem
            key={key}
            role="tab"
            aria-label={count > 0 ? t('app.tabs.queueWithCount', { count }) : t(labelKey)}
            aria-selected={isSelected}
            icon={isSelected ? icon : `${icon}-outline`}
            label={t(labelKey)}
            isSelected={isSelected}
            onPress={() => {
              // `useScrollToTop` listens for this event.
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          >
            {count > 0 && (
              <CountBadge>
                <AppText variant="caption" color="accentText" allowFontScaling={false}>
                  {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
                </AppText>
              </CountBadge>
            )}
          </BottomBarItem>
        );
      })}
    </BottomBar>
  );
}
