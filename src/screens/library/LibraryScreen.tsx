import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { useBackHandler } from '../../components/useBackHandler';
import { useServices, useWorkspace } from '../../context/RuntimeContext';
import { useReplaceTabBar } from '../../context/TabBarContext';
import { DragHintBar } from './drag/DragHintBar';
import { LibraryHeader } from './LibraryHeader';
import { LibraryList } from './LibraryList';
import { LibraryDialogs } from './overlays/LibraryDialogs';
import { LibrarySheets } from './overlays/LibrarySheets';
import { SelectionBar } from './SelectionBar';
import { useConnection } from './useConnection';
import {
  createViewStore,
  useViewState,
  useViewStore,
  ViewStoreContext,
  type ViewState,
} from './viewStore';

/** Android's Back ends selection, then search, then the Archive filter. Overlays handle their own. */
function getBackChange(state: ViewState): Partial<ViewState> | null {
  if (state.selection !== null) {
    return { selection: null };
  }
  if (state.query !== '') {
    return { query: '' };
  }
  return state.isArchive ? { isArchive: false } : null;
}

/** A component, so that the first keystroke of a search does not re-render the screen. */
function BackButtonHandler(): null {
  const view = useViewStore();
  const isFocused = useIsFocused();
  const canGoBack = useViewState(state => getBackChange(state) !== null);
  useBackHandler(isFocused && canGoBack, () => view.setState(state => getBackChange(state) ?? {}));
  return null;
}

function TabBarReplacement(): ReactElement | null {
  const selection = useViewState(state => state.selection);
  const hint = useViewState(state => state.drag?.hint);
  const isFocused = useIsFocused();
  useReplaceTabBar(isFocused && (selection !== null || hint !== undefined));
  if (hint) {
    return <DragHintBar hint={hint} />;
  }
  return selection && <SelectionBar items={[...selection.values()]} />;
}

function LibraryContent(): ReactElement {
  const { library } = useWorkspace();
  const { haptics } = useServices();
  const connection = useConnection();
  // Only a refresh that the user asked for shows the indicator.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshNotebooks(): Promise<void> {
    // Otherwise the banner already says why the list cannot refresh.
    if (connection === 'ready') {
      haptics.playEffect('impactMedium');
      setIsRefreshing(true);
      await library.refresh();
      setIsRefreshing(false);
    }
  }

  return (
    <Screen>
      <LibraryHeader onRefresh={refreshNotebooks} />
      <LibraryList isRefreshing={isRefreshing} onRefresh={refreshNotebooks} />
      <BackButtonHandler />
      <TabBarReplacement />
      <LibrarySheets />
      <LibraryDialogs />
    </Screen>
  );
}

export function LibraryScreen(): ReactElement {
  const [view] = useState(createViewStore);
  return (
    <ViewStoreContext value={view}>
      <LibraryContent />
    </ViewStoreContext>
  );
}
