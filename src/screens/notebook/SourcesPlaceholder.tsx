import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SkeletonRows } from '../../components/Skeleton';
import { useShowSignIn } from '../../context/SignInContext';
import type { SourcesProblem } from './useNotebookSources';

interface SourcesPlaceholderProps {
  isLoaded: boolean;
  problem: SourcesProblem | null;
  onRetry: () => void;
}

/** Shown instead of the source rows when there are none. */
export function SourcesPlaceholder({
  isLoaded,
  problem,
  onRetry,
}: SourcesPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const showSignIn = useShowSignIn();
  if (isLoaded) {
    return (
      <EmptyState
        icon="documents-outline"
        title={t('notebook.empty.title')}
        message={t('notebook.empty.message')}
      />
    );
  }
  if (problem === null) {
    return <SkeletonRows />;
  }
  const text = {
    title: t(`notebook.problem.${problem}.title`),
    message: t(`notebook.problem.${problem}.message`),
  };
  switch (problem) {
    case 'offline':
      return <EmptyState icon="cloud-offline-outline" {...text} />;
    case 'signedOut':
      return (
        <EmptyState icon="person-circle-outline" {...text}>
          <Button label={t('common.signIn')} variant="tonal" size="medium" onPress={showSignIn} />
        </EmptyState>
      );
    default:
      return (
        <EmptyState icon="alert-circle-outline" {...text}>
          <Button
            label={t('common.retry')}
            icon="refresh-outline"
            variant="tonal"
            size="medium"
            onPress={onRetry}
          />
        </EmptyState>
      );
  }
}
