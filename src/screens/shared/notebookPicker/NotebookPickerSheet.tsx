import type { ReactElement } from 'react';
import { BottomSheet } from '../../../components/overlay/BottomSheet';
import { NotebookPickerPage, type NotebookPickerPageProps } from './NotebookPickerPage';

interface NotebookPickerSheetProps extends Omit<NotebookPickerPageProps, 'onBack'> {
  isOpen: boolean;
  /** Also called for a choice, just before its `onSelect`. */
  onClose: () => void;
}

export function NotebookPickerSheet({
  isOpen,
  onClose,
  onSelect,
  leadingOption,
  ...pageProps
}: NotebookPickerSheetProps): ReactElement {
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose}>
      <NotebookPickerPage
        {...pageProps}
        leadingOption={
          leadingOption && {
            ...leadingOption,
            onSelect() {
              onClose();
              leadingOption.onSelect();
            },
          }
        }
        onSelect={notebookRemoteId => {
          onClose();
          onSelect(notebookRemoteId);
        }}
      />
    </BottomSheet>
  );
}
