import { useCallback, type ReactElement } from 'react';
import { BottomSheet } from '../../../components/overlay/BottomSheet';
import { useViewState, useViewStore, ViewStoreContext } from '../viewStore';
import { CollectionsPage } from './CollectionsPage';
import { ImportErrorPage, ImportPreviewPage } from './ImportPages';
import { MovePage } from './MovePage';

export function LibrarySheets(): ReactElement {
  const view = useViewStore();
  const sheet = useViewState(state => state.sheet);
  const isOpen = useViewState(state => state.isSheetOpen);
  const closeSheet = useCallback(() => view.setState({ isSheetOpen: false }), [view]);
  return (
    <BottomSheet isOpen={isOpen} onClose={closeSheet}>
      {/* A sheet renders in a portal, outside the screen's context. */}
      <ViewStoreContext value={view}>
        {sheet?.kind === 'move' && <MovePage items={sheet.items} />}
        {sheet?.kind === 'collections' && <CollectionsPage />}
        {sheet?.kind === 'importPreview' && <ImportPreviewPage file={sheet.file} />}
        {sheet?.kind === 'importError' && <ImportErrorPage error={sheet.error} />}
      </ViewStoreContext>
    </BottomSheet>
  );
}
