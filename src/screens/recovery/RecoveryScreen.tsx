import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

interface RecoveryScreenProps {
  cause: 'render' | 'readFailure' | 'newerFormat';
  onRetry: () => void;
}

export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const needsUpdate = cause === 'newerFormat';
  return (
    <Screen>
      <EmptyState
        icon={needsUpdate ? 'arrow-up-circle-outline' : 'alert-circle-outline'}
        title={t(`app.recovery.${cause}Title`)}
        message={t(`app.recovery.${cause}Message`)}
      >
        {!needsUpdate && (
          <Button label={t('common.tryAgain')} icon="refresh" size="medium" onPress={onRetry} />
        )}
      </EmptyState>
    </Screen>
  );
}
