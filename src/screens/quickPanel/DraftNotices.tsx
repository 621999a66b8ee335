import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { useWorkspace } from '../../context/RuntimeContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { DraftDuplicate } from '../../imports/drafts/draftsTypes';

interface DraftNoticesProps {
  duplicates: DraftDuplicate[];
  sourceCount: number;
}

/** Conditions that the user should know of. None of them prevents sending. */
export function DraftNotices({ duplicates, sourceCount }: DraftNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { drafts } = useWorkspace();
  const isOnline = useIsOnline();
  const didLastWriteFail = useStore(drafts.store, state => state.didLastWriteFail);
  const [firstDuplicate] = duplicates;
  return (
    <>
      {didLastWriteFail && (
        <Banner
          tone="error"
          title={t('quickPanel.notSaved')}
          message={t('quickPanel.notSavedHint')}
        />
      )}
      {firstDuplicate && sourceCount > 0 && (
        <Banner
          tone="warning"
          icon="copy-outline"
          title={
            sourceCount === 1
              ? t(`quickPanel.duplicate.${firstDuplicate.location}`)
              : t('quickPanel.duplicate.several', { count: duplicates.length })
          }
          message={t('quickPanel.duplicate.hint')}
        />
      )}
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={t('common.offline')}
          message={t('quickPanel.offlineHint')}
        />
      )}
    </>
  );
}
