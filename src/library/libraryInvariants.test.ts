import fc from 'fast-check';
import { flushPromises } from '../../test/fakes/FakeClock';
import { buildRemoteNotebook, folderRef, notebookRef } from '../../test/library/buildLayout';
import { openRefreshedLibrary } from '../../test/library/createLibraryHarness';
import { ProRequiredError } from '../billing/planLimits';
import type { Library } from './createLibrary';
import { FolderRuleError, MAX_FOLDER_DEPTH } from './folderRules';
import type { Layout } from './layout';
import type { Undo } from './layoutEditor';
import { parseLayoutFile, serializeLayout } from './layoutFile';
import { buildLibraryRows } from './libraryRows';
import type { LibraryState } from './libraryState';

const NOTEBOOK_IDS = ['a', 'b', 'c', 'd', 'e', 'f'];
const EDIT_KINDS = [
  'create',
  'delete',
  'move',
  'pin',
  'archive',
  'restore',
  'sort',
  'undo',
  'import',
] as const;
const EVENT_KINDS = ['startRefresh', 'finishRefresh', 'restart', 'changePlan', 'export'] as const;

/** Indexes wrap around the folders, undos and so on that exist when the step runs. */
const stepArbitrary = fc.record({
  // Creations and moves are repeated, so that deep trees are common.
  kind: fc.constantFrom(...EDIT_KINDS, ...EVENT_KINDS, 'create', 'create', 'move', 'move'),
  index: fc.nat(20),
  folderIndexes: fc.array(fc.nat(20), { maxLength: 2 }),
  notebookIds: fc.shuffledSubarray(NOTEBOOK_IDS),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function pickValue<Value>(values: Value[], index: number) {
  return values[index % values.length];
}

class Scenario {
  library: Library;
  /** The notebooks of the last list that the library received. */
  expectedNotebookIds = NOTEBOOK_IDS;
  private undos: Undo[] = [];
  private exportedText: string;
  private finishRefresh: (() => Promise<void>) | null = null;
  private readonly harness: Awaited<ReturnType<typeof openRefreshedLibrary>>;

  constructor(harness: Scenario['harness']) {
    this.harness = harness;
    this.library = harness.library;
    this.exportedText = serializeLayout(harness.getState());
  }

  async runStep(step: Step) {
    const { plan } = this.harness;
    switch (step.kind) {
      case 'startRefresh':
        return this.startRefresh(step.notebookIds);
      case 'finishRefresh':
        return this.finishRefresh?.();
      case 'restart':
        return this.restartApp();
      case 'changePlan':
        plan.tier = step.index % 4 === 0 ? 'free' : 'pro';
        return;
      case 'export':
        this.exportedText = serializeLayout(this.library.store.getState());
        return;
      default:
        return this.attemptEdit(step);
    }
  }

  private startRefresh(notebookIds: string[]) {
    if (this.finishRefresh) {
      return;
    }
    const { provider } = this.harness;
    provider.notebooks = notebookIds.map(id => buildRemoteNotebook(id));
    const releaseResponses = provider.holdResponses();
    const refresh = this.library.refresh();
    this.finishRefresh = async () => {
      const positions = listPositions(this.library.store.getState());
      releaseResponses();
      await refresh;
      expect(listPositions(this.library.store.getState())).toEqual(positions);
      this.expectedNotebookIds = notebookIds;
      this.finishRefresh = null;
    };
  }

  private async restartApp() {
    await flushPromises();
    const { folders, notebooks } = this.library.store.getState();
    this.library = await this.harness.openLibrary();
    const state = this.library.store.getState();
    expect([state.folders, state.notebooks]).toEqual([folders, notebooks]);
    this.undos = [];
    this.finishRefresh = null;
  }

  private attemptEdit(step: Step) {
    const previousState = this.library.store.getState();
    try {
      const result = this.applyEdit(step);
      if (typeof result === 'function') {
        this.undos.push(result);
      }
    } catch (error) {
      if (!(error instanceof FolderRuleError || error instanceof ProRequiredError)) {
        throw error;
      }
      expect(this.library.store.getState()).toBe(previousState);
    }
  }

  private applyEdit({ kind, index, folderIndexes, notebookIds }: Step) {
    const { library } = this;
    const folderIds = [...library.store.getState().folders.keys()];
    const folderId = pickValue([...folderIds, null], index);
    const items = [
      ...folderIndexes.map(folderIndex =>
        folderRef(pickValue(folderIds, folderIndex) ?? 'unknown'),
      ),
      ...notebookIds.slice(0, 2).map(notebookRef),
    ];
    const edits = {
      create: () => library.createFolder({ name: `Folder ${index}`, tint: 'gray' }, folderId),
      delete: () => library.deleteFolder(folderId ?? 'unknown'),
      move: () => library.moveItems(items, { folderId, beforeId: notebookIds[2] }),
      pin: () => library.setPinned(items, index % 2 === 0),
      archive: () => library.archiveItems(items),
      restore: () => library.restoreItems(items),
      sort: () => library.sortFolder(folderId, 'name'),
      undo: () => pickValue(this.undos, index)?.(),
      import: () => library.importLayout(parseLayoutFile(this.exportedText)),
    };
    return edits[kind as (typeof EDIT_KINDS)[number]]();
  }
}

function listPositions({ notebooks }: Layout) {
  return [...notebooks.values()].map(item => [
    item.remoteId,
    item.folderId,
    item.sortIndex,
    item.pinned,
    item.archived,
  ]);
}

/** Returns the rows of the Library and of its archive, with every folder open. */
function listAllRows({ tree, folders }: LibraryState) {
  return [false, true].flatMap(isArchive =>
    buildLibraryRows(tree, [...folders.keys()], { isArchive, query: '' }),
  );
}

/** Returns a value above `MAX_FOLDER_DEPTH` for a folder in a cycle. */
function measureDepth({ folders }: Layout, folderId: string) {
  let depth = 0;
  for (let id: string | null = folderId; id !== null && depth <= MAX_FOLDER_DEPTH; depth++) {
    id = folders.get(id)!.parentId;
  }
  return depth;
}

test('no sequence of edits, refreshes and restarts loses an item or breaks the tree', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 60 });
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const scenario = new Scenario(await openRefreshedLibrary(NOTEBOOK_IDS));
    for (const step of steps) {
      await scenario.runStep(step);

      const state = scenario.library.store.getState();
      const folderIds = [...state.folders.keys()];
      const expectedKeys = [
        ...folderIds.map(id => `folder:${id}`),
        ...scenario.expectedNotebookIds,
      ];
      const shownKeys = listAllRows(state)
        .filter(row => row.kind === 'folder' || row.kind === 'notebook')
        .map(row => row.key);
      expect(shownKeys.sort()).toEqual(expectedKeys.sort());
      expect(state.notebooks.size).toBe(NOTEBOOK_IDS.length);
      expect(folderIds.filter(id => measureDepth(state, id) > MAX_FOLDER_DEPTH)).toEqual([]);
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 150 });
});
