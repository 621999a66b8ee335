import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { layout } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title?: string;
  message?: ReactNode;
  /** Buttons of size `medium`. */
  children?: ReactNode;
}

const Container = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  padding: 32px ${layout.screenMargin}px;
`;

const IconCircle = styled.View`
  align-items: center;
  justify-content: center;
  width: 68px;
  height: 68px;
  border-radius: 34px;
  background-color: ${({ theme }) => theme.colors.controlFill};
`;

const Section = styled.View`
  align-items: center;
  gap: 6px;
  max-width: 300px;
  margin-top: 16px;
`;

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Container>
      <IconCircle>
        <Icon name={icon} size={30} />
      </IconCircle>
      <Section>
        {title !== undefined && (
          <AppText role="heading" variant="headline" align="center">
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText variant="callout" color="textSubtle" align="center">
            {message}
          </AppText>
        )}
      </Section>
      {children ? <Section>{children}</Section> : null}
    </Container>
  );
}
