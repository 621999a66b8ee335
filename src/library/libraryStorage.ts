import { z } from 'zod';
import { createSerialExecutor } from '../platform/createSerialExecutor';
import type { RecordStore } from '../storage/recordStore';
import { hasValidAncestors } from './folderRules';
import {
  EMPTY_LAYOUT,
  FOLDER_TINTS,
  listChangedValues,
  putRecords,
  sortBySortIndex,
  type Folder,
  type Layout,
  type Notebook,
} from './layout';
import type { LibraryMetadata } from './libraryState';
import { getItemId } from './siblingOrder';

const METADATA_KEY = 'library/metadata';
const SHARD_KEY_PREFIX = 'library/shards/';
/**
 * Folders and notebooks are spread over this many values by id, so that an edit rewrites one small
 * value in one transaction and a launch reads few. Changing it or the hash needs a migration.
 */
const SHARD_COUNT = 32;
const HASHED_CHARACTER_COUNT = 4;

const folderSchema: z.ZodType<Folder> = z.object({
  id: z.string(),
  name: z.string(),
  tint: z.enum(FOLDER_TINTS),
  parentId: z.string().nullable(),
  sortIndex: z.number(),
  pinned: z.boolean(),
  archived: z.boolean(),
  createdAt: z.number(),
  updatedAt: z.number(),
});

const notebookSchema: z.ZodType<Notebook> = z.object({
  remoteId: z.string(),
  title: z.string(),
  emoji: z.string().nullable(),
  role: z.enum(['owner', 'editor', 'viewer']),
  sourceCount: z.number(),
  lastViewedAt: z.number().nullable(),
  isMissing: z.boolean(),
  folderId: z.string().nullable(),
  sortIndex: z.number(),
  pinned: z.boolean(),
  archived: z.boolean(),
});

const shardSchema = z.object({
  folders: z.array(folderSchema),
  notebooks: z.array(notebookSchema),
});
type Shard = z.infer<typeof shardSchema>;

const metadataSchema: z.ZodType<LibraryMetadata> = z.object({
  limits: z.object({ maxNotebookCount: z.number(), maxSourcesPerNotebook: z.number() }).nullable(),
  defaultNotebookRemoteId: z.string().nullable(),
  recentNotebookRemoteIds: z.array(z.string()),
  expandedFolderIds: z.array(z.string()),
  lastSyncedAt: z.number().nullable(),
});

function getShardIndex(id: string): number {
  let hash = 0;
  for (let index = Math.max(0, id.length - HASHED_CHARACTER_COUNT); index < id.length; index += 1) {
    hash = hash * 11 + id.charCodeAt(index);
  }
  return hash % SHARD_COUNT;
}

function buildChangedShards(previous: Layout, next: Layout): Record<string, Shard> {
  const shards = new Map<number, Shard>();
  const changedItems = [
    ...listChangedValues(previous.notebooks, next.notebooks),
    ...listChangedValues(previous.folders, next.folders),
    // The reverse comparison finds deleted folders. A notebook is never deleted.
    ...listChangedValues(next.folders, previous.folders),
  ];
  changedItems.forEach(item =>
    shards.set(getShardIndex(getItemId(item)), { folders: [], notebooks: [] }),
  );
  if (shards.size > 0) {
    next.folders.forEach((folder, id) => shards.get(getShardIndex(id))?.folders.push(folder));
    next.notebooks.forEach((item, id) => shards.get(getShardIndex(id))?.notebooks.push(item));
  }
  return Object.fromEntries([...shards].map(([index, shard]) => [SHARD_KEY_PREFIX + index, shard]));
}

/** Moves to the top level whatever was in a folder of an invalid shard. */
function detachOrphans(layout: Layout): Layout {
  const hasParent = (id: string | null): boolean => id === null || layout.folders.has(id);
  const detachFolders = (source: Layout, isOrphan: (folder: Folder) => boolean): Layout =>
    putRecords(source, {
      folders: [...source.folders.values()]
        .filter(isOrphan)
        .map(folder => ({ ...folder, parentId: null })),
    });
  const linkedLayout = detachFolders(layout, folder => !hasParent(folder.parentId));
  const notebooks = [...layout.notebooks.values()]
    .filter(notebook => !hasParent(notebook.folderId))
    .map(notebook => ({ ...notebook, folderId: null }));
  return putRecords(
    detachFolders(linkedLayout, folder => !hasValidAncestors(linkedLayout, folder)),
    { notebooks },
  );
}

export interface LibraryStorage {
  readLibrary(): Promise<{ layout: Layout; metadata: LibraryMetadata | null }>;
  /** Writes what differs from the last successful write, so it also repeats a failed one. */
  writeLibrary(state: Layout & LibraryMetadata): Promise<void>;
}

export function createLibraryStorage(records: RecordStore): LibraryStorage {
  const runSerially = createSerialExecutor();
  let storedLayout = EMPTY_LAYOUT;
  let storedMetadataJson = '';

  return {
    async readLibrary() {
      const shards = await records.readRecords(SHARD_KEY_PREFIX, shardSchema);
      const metadata = await records.readRecord(METADATA_KEY, metadataSchema);
      // Sorted once here, so that building the tree after each edit rarely has to sort.
      storedLayout = putRecords(EMPTY_LAYOUT, {
        folders: sortBySortIndex(shards.flatMap(shard => shard.folders)),
        notebooks: sortBySortIndex(shards.flatMap(shard => shard.notebooks)),
      });
      storedMetadataJson = JSON.stringify(metadata);
      return { layout: detachOrphans(storedLayout), metadata };
    },

    writeLibrary: state =>
      runSerially(async () => {
        const values: Record<string, unknown> = buildChangedShards(storedLayout, state);
        // Parsing drops the fields of `state` that are not metadata.
        const metadata = metadataSchema.parse(state);
        const metadataJson = JSON.stringify(metadata);
        if (metadataJson !== storedMetadataJson) {
          values[METADATA_KEY] = metadata;
        }
        if (Object.keys(values).length > 0) {
          await records.writeRecords(values);
        }
        storedLayout = state;
        storedMetadataJson = metadataJson;
      }),
  };
}
