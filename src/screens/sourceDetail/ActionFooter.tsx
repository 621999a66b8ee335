import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout';
import { useBottomOffset } from '../../components/useBottomOffset';
import type { Job } from '../../imports/queue/job';
import { layout } from '../../theme/tokens';
import { listMainActionNames } from '../shared/jobs/jobActionNames';
import { useJobAction } from '../shared/jobs/JobActionsProvider';

const Footer = styled(Row)`
  flex-wrap: wrap;
  padding: 10px ${layout.screenMargin}px 0px;
`;

/** Two buttons share a line while both labels fit. Of three, the first has its own line. */
const FooterButton = styled(Button)<{ $isWide: boolean }>`
  flex-grow: 1;
  min-width: ${({ $isWide }) => ($isWide ? 100 : 44)}%;
`;

export function ActionFooter({ job }: { job: Job }): ReactElement {
  const getJobAction = useJobAction();
  const names = listMainActionNames(job);
  return (
    <Footer $gap={8} style={{ paddingBottom: useBottomOffset() }}>
      {names.map((name, index) => {
        const { label, icon, isDestructive, onPress } = getJobAction(job, name);
        const isPrimary = index === 0 && name !== 'cancel';
        return (
          <FooterButton
            key={name}
            label={label}
            icon={isPrimary ? icon : undefined}
            variant={isPrimary ? 'filled' : 'outlined'}
            color={isDestructive ? 'error' : undefined}
            $isWide={isPrimary && names.length > 2}
            onPress={onPress}
          />
        );
      })}
    </Footer>
  );
}
