import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlay/Toast';
import { useServices, useWorkspace } from '../../context/RuntimeContext';
import { useRequestUpgrade } from '../../context/UpgradeContext';
import { usePlanLimits } from '../../hooks/usePlanLimits';
import { DraftError } from '../../imports/drafts/draftError';

/** Returns the batch import action: the Paywall if needed, the system picker, the Quick Panel. */
export function useImportFiles(): () => Promise<void> {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { drafts } = useWorkspace();
  const { canBatchImport } = usePlanLimits();
  const requestUpgrade = useRequestUpgrade();
  const showToast = useToast();

  return async () => {
    if (!canBatchImport && !(await requestUpgrade('batchImport'))) {
      return;
    }
    try {
      await drafts.openPanelWithFiles(await documents.pickFiles({ allowsMultiple: true }));
    } catch (error) {
      const hasTooManyFiles = error instanceof DraftError && error.code === 'tooManyFiles';
      showToast({ message: t(hasTooManyFiles ? 'queue.tooManyFiles' : 'queue.importFailed') });
    }
  };
}
