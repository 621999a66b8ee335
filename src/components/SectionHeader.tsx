import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { layout } from '../theme/tokens';
import { AppText } from './AppText';
import { Row } from './layout';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  /** A trailing count or note. */
  detail?: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

const Container = styled(Row)`
  flex-wrap: wrap;
  align-content: center;
  justify-content: space-between;
  column-gap: 12px;
  min-height: 36px;
  padding: 6px ${layout.screenMargin}px 0px;
`;

const Title = styled(AppText)`
  flex-shrink: 1;
`;

/** Includes the screen's side margins. */
export function SectionHeader({ title, detail, action, style }: SectionHeaderProps): ReactElement {
  return (
    <Container style={style}>
      <Title role="heading" variant="label" color="textSupporting">
        {title}
      </Title>
      {detail !== undefined && (
        <AppText variant="footnote" color="textSubtle">
          {detail}
        </AppText>
      )}
      {action && (
        <Touchable hitSlop={15} onPress={action.onPress}>
          <AppText variant="label" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Container>
  );
}
