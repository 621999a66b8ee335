import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppLogo } from '../../components/AppLogo';

const Center = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
`;

/** Continues the system's launch screen while storage is read. */
export function LaunchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Center accessible role="progressbar" aria-label={t('common.loading')}>
      <AppLogo size={96} />
    </Center>
  );
}
