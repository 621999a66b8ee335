import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Banner } from '../../components/Banner';
import { useShowSignIn } from '../../context/SignInContext';
import { useFormatters } from '../../i18n/useFormatters';
import { layout } from '../../theme/tokens';
import { useRefreshProblem } from '../shared/useRefreshProblem';
import { useConnection } from './useConnection';
import { useLibraryState } from './useLibraryState';

const InsetBanner = styled(Banner)`
  margin: 6px ${layout.screenMargin}px 2px;
`;

/** Says why the list may be out of date. */
export function StatusBanner({ onRetry }: { onRetry: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimeOrDay } = useFormatters();
  const connection = useConnection();
  const showSignIn = useShowSignIn();
  const problem = useRefreshProblem();
  const staleSince = useLibraryState(state =>
    state.refreshStatus === 'failed' ? state.lastSyncedAt : null,
  );

  if (connection === 'offline') {
    return (
      <InsetBanner
        tone="warning"
        icon="cloud-offline-outline"
        title={t('common.offline')}
        message={t('library.banners.offlineMessage')}
      />
    );
  }
  if (connection === 'signedOut') {
    return (
      <InsetBanner
        icon="person-circle-outline"
        title={t('common.signedOut')}
        message={t('library.banners.signedOutMessage')}
        action={{ label: t('common.signIn'), onPress: showSignIn }}
      />
    );
  }
  if (staleSince !== null) {
    return (
      <InsetBanner
        tone="warning"
        title={t('library.banners.refreshFailed')}
        message={t('library.banners.refreshFailedMessage', { time: formatTimeOrDay(staleSince) })}
        {...problem}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  return null;
}
