import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProRequiredError, type ProFeature } from '../../billing/planLimits';
import { MAX_ATTACHMENT_COUNT, MAX_LINK_COUNT, MAX_TEXT_LENGTH } from '../../imports/drafts/draft';
import { DraftError, type DraftErrorCode } from '../../imports/drafts/draftError';
import type { SendResult } from '../../imports/drafts/draftsTypes';
import { isDiskFullError } from '../../platform/fileSystem';

export interface SendCallbacks {
  onSent: (result: SendResult) => void;
  onProRequired: (feature: ProFeature) => void;
}

type PanelErrorCode = DraftErrorCode | 'pickFailed' | 'diskFull' | 'sendFailed';

interface PanelError {
  message: string | null;
  clearError: () => void;
  /** Runs `action` and shows its failure, as `defaultCode` if the cause has no message. */
  runAction: (defaultCode: PanelErrorCode, action: () => Promise<void>) => Promise<void>;
}

export function usePanelError(onProRequired: SendCallbacks['onProRequired']): PanelError {
  const { t } = useTranslation();
  const [code, setCode] = useState<PanelErrorCode | null>(null);
  return {
    message:
      code &&
      t(`quickPanel.errors.${code}`, {
        maxTextLength: MAX_TEXT_LENGTH,
        maxLinkCount: MAX_LINK_COUNT,
        maxFileCount: MAX_ATTACHMENT_COUNT,
      }),
    clearError: () => setCode(null),
    async runAction(defaultCode, action) {
      setCode(null);
      try {
        await action();
      } catch (error) {
        if (error instanceof ProRequiredError) {
          onProRequired(error.feature);
        } else if (error instanceof DraftError) {
          setCode(error.code);
        } else {
          setCode(isDiskFullError(error) ? 'diskFull' : defaultCode);
        }
      }
    },
  };
}
