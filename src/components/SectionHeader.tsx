import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { layout } from '../theme/tokens';
import { AppText } from './AppText';
import { InlineAction, type InlineActionProps } from './InlineAction';
import { Row } from './layout';

interface SectionHeaderProps {
  title: string;
  /** A trailing count or note. */
  detail?: string;
  action?: InlineActionProps;
  style?: StyleProp<ViewStyle>;
}

const Container = styled(Row)<{ $hasAction: boolean }>`
  flex-wrap: wrap;
  align-content: center;
  justify-content: space-between;
  column-gap: 12px;
  min-height: 36px;
  padding: ${({ $hasAction }) => ($hasAction ? 0 : 6)}px ${layout.screenMargin}px 0px;
`;

const Title = styled(AppText)`
  flex-shrink: 1;
`;

/** Includes the screen's side margins. */
export function SectionHeader({ title, detail, action, style }: SectionHeaderProps): ReactElement {
  return (
    <Container style={style} $hasAction={action !== undefined}>
      <Title role="heading" variant="label" color="textSupporting">
        {title}
      </Title>
      {detail !== undefined && (
        <AppText variant="footnote" color="textSubtle">
          {detail}
        </AppText>
      )}
      {action && <InlineAction {...action} />}
    </Container>
  );
}
