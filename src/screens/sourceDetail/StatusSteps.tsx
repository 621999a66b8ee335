import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import type { ColorName } from '../../theme/colors';
import type { Step, StepStatus } from './jobSteps';

const CIRCLE_SIZE = 22;
/** The window width per step, at the default text size, below which the labels do not fit. */
const MIN_STEP_WIDTH = 68;

const APPEARANCES: Record<StepStatus, { color: ColorName; icon?: IconName }> = {
  completed: { color: 'accent', icon: 'checkmark' },
  current: { color: 'accent' },
  pending: { color: 'borderStrong' },
  failed: { color: 'error', icon: 'alert' },
  paused: { color: 'warning', icon: 'alert' },
  cancelled: { color: 'textSubtle', icon: 'close' },
};

const List = styled.View<{ $isVertical: boolean }>`
  flex-direction: ${({ $isVertical }) => ($isVertical ? 'column' : 'row')};
  gap: ${({ $isVertical }) => ($isVertical ? 8 : 0)}px;
  padding: 13px ${({ $isVertical }) => ($isVertical ? 16 : 4)}px 11px;
`;

const Cell = styled.View`
  flex: 1;
  align-items: center;
  gap: 6px;
`;

const Line = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;

/** Runs from the previous step's circle to this one's. */
const Connector = styled.View<{ $color: ColorName }>`
  position: absolute;
  top: ${CIRCLE_SIZE / 2 - 1}px;
  right: 50%;
  left: -50%;
  height: 2px;
  margin: 0px ${CIRCLE_SIZE / 2 + 4}px;
  border-radius: 1px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const Circle = styled.View<{ $color: ColorName; $isFilled: boolean }>`
  align-items: center;
  justify-content: center;
  width: ${CIRCLE_SIZE}px;
  height: ${CIRCLE_SIZE}px;
  border-radius: ${CIRCLE_SIZE / 2}px;
  border-width: 2px;
  border-color: ${({ theme, $color }) => theme.colors[$color]};
  background-color: ${({ theme, $color, $isFilled }) => theme.colors[$isFilled ? $color : 'surface']};
`;

const Dot = styled.View`
  width: 10px;
  height: 10px;
  border-radius: 5px;
  background-color: ${({ theme }) => theme.colors.accent};
`;

export function StatusSteps({ steps }: { steps: Step[] }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isVertical = width / steps.length < MIN_STEP_WIDTH * fontScale;
  const Item = isVertical ? Line : Cell;
  const latestIndex = steps.filter(step => step.status !== 'pending').length - 1;
  return (
    <List role="list" $isVertical={isVertical}>
      {steps.map(({ name, status }, index) => {
        const { color, icon } = APPEARANCES[status];
        const label = t(`queue.status.${name}`);
        return (
          <Item
            key={name}
            accessible
            role="listitem"
            aria-label={t(`sourceDetail.steps.${status}`, { step: label })}
          >
            {index > 0 && !isVertical && (
              <Connector $color={status === 'pending' ? 'separator' : 'accent'} />
            )}
            <Circle $color={color} $isFilled={icon !== undefined}>
              {icon && <Icon name={icon} size={15} color="surface" />}
              {status === 'current' && <Dot />}
            </Circle>
            <AppText
              variant={isVertical ? 'footnote' : 'caption'}
              align="center"
              weight={index === latestIndex ? '600' : '500'}
              color={index === latestIndex ? color : 'textSubtle'}
            >
              {label}
            </AppText>
          </Item>
        );
      })}
    </List>
  );
}
