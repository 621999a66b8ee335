import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/overlay/Dialog';

interface DiscardDialogProps {
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardDialog(props: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      title={t('quickPanel.discard.title')}
      message={t('quickPanel.discard.message')}
      confirmLabel={t('quickPanel.discard.confirm')}
      isDestructive
    />
  );
}
