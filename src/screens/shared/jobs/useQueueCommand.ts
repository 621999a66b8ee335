import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ProRequiredError } from '../../../billing/planLimits';
import { useToast } from '../../../components/overlay/Toast';
import { useRequestUpgrade } from '../../../context/UpgradeContext';
import { isDiskFullError } from '../../../platform/fileSystem';

export type RunCommand = (command: () => Promise<unknown>) => void;

/** Runs a queue action and shows its failure. One that needs Pro continues after an upgrade. */
export function useQueueCommand(): RunCommand {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestUpgrade = useRequestUpgrade();
  return useCallback<RunCommand>(
    command => {
      command()
        .catch(async (error: unknown) => {
          if (!(error instanceof ProRequiredError)) {
            throw error;
          }
          if (await requestUpgrade(error.feature)) {
            await command();
          }
        })
        .catch((error: unknown) => {
          showToast({
            message: t(
              isDiskFullError(error) ? 'queue.errors.diskFull.title' : 'queue.actionFailed',
            ),
          });
        });
    },
    [requestUpgrade, showToast, t],
  );
}
