import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { SignInFailure } from '../../account/signInFailure';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../context/RuntimeContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { SignInPage } from './SignInPage';
import { Welcome } from './Welcome';

/** `awaitingConnection` shows Welcome, and opens the page once the phone is online. */
type SignInView = 'welcome' | 'awaitingConnection' | 'page';

function getHeading(isFirstRun: boolean, isExpired: boolean): 'firstRun' | 'expired' | 'returning' {
  if (isFirstRun) {
    return 'firstRun';
  }
  return isExpired ? 'expired' : 'returning';
}

/** The library cannot change while Sign-in is shown, so its store needs no subscription. */
function useHasStoredLibrary(): boolean {
  return useStore(useRuntime().store, ({ workspace }) => {
    const library = workspace?.library.store.getState();
    return library !== undefined && library.folders.size + library.notebooks.size > 0;
  });
}

export function SignInScreen({ onOpenFolders }: { onOpenFolders: () => void }): ReactElement {
  const { t } = useTranslation();
  const { status, isFirstRun } = useStore(useRuntime().account.store);
  const isOnline = useIsOnline();
  const hasStoredLibrary = useHasStoredLibrary();
  const isExpired = status === 'expired';
  const [view, setView] = useState<SignInView>(
    isFirstRun || isExpired ? 'awaitingConnection' : 'welcome',
  );
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  // A sign-in changes the account's state before this screen closes, so the heading is kept.
  const [heading] = useState(() => getHeading(isFirstRun, isExpired));

  // An open page stays open while offline, so that a brief outage does not discard its form.
  if (view === 'awaitingConnection' && isOnline) {
    setView('page');
  }

  function openPage(): void {
    setView('page');
  }

  function closePage(cause: SignInFailure): void {
    setFailure(cause);
    setView(cause === 'pageFailed' && !isOnline ? 'awaitingConnection' : 'welcome');
  }

  function renderOfflineWelcome(): ReactElement {
    const canOpenFolders = hasStoredLibrary || isExpired;
    return (
      <Welcome
        banner={
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            title={t('signIn.offline.title')}
            message={canOpenFolders ? t('signIn.offline.message') : undefined}
          />
        }
      >
        {canOpenFolders ? (
          <Button label={t('signIn.openFolders')} onPress={onOpenFolders} />
        ) : (
          <Button label={t('common.retry')} icon="refresh-outline" onPress={openPage} />
        )}
      </Welcome>
    );
  }

  function renderOnlineWelcome(): ReactElement {
    return (
      <Welcome
        banner={
          failure && (
            <Banner
              tone={failure === 'cancelled' ? 'info' : 'error'}
              title={t(`signIn.failure.${failure}.title`)}
              message={t(`signIn.failure.${failure}.message`)}
            />
          )
        }
      >
        {failure ? (
          <Button label={t('common.retry')} icon="refresh-outline" onPress={openPage} />
        ) : (
          <Button label={t('common.signIn')} onPress={openPage} />
        )}
        {isExpired && (
          <Button label={t('signIn.openFolders')} variant="outlined" onPress={onOpenFolders} />
        )}
      </Welcome>
    );
  }

  if (view === 'page') {
    return (
      <Screen>
        <SignInPage
          title={t(`signIn.heading.${heading}.title`)}
          subtitle={t(`signIn.heading.${heading}.message`)}
          onFailure={closePage}
        />
      </Screen>
    );
  }
  return <Screen>{isOnline ? renderOnlineWelcome() : renderOfflineWelcome()}</Screen>;
}
