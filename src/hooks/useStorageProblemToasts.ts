import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useToast } from '../components/overlay/Toast';
import { useRuntime } from '../context/RuntimeContext';

/** Tells the user about each failed write and each invalid record. */
export function useStorageProblemToasts(): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const { failedWriteCount, invalidRecordCount } = useStore(useRuntime().storage.problemStore);
  const showProblem = useEffectEvent((key: 'app.writeFailed' | 'app.invalidRecords') =>
    showToast({ message: t(key) }),
  );

  useEffect(() => {
    if (failedWriteCount > 0) {
      showProblem('app.writeFailed');
    }
  }, [failedWriteCount]);

  useEffect(() => {
    if (invalidRecordCount > 0) {
      showProblem('app.invalidRecords');
    }
  }, [invalidRecordCount]);
}
