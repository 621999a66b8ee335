import { z } from 'zod';
import { FileSystemError, type FileSystem } from '../../platform/fileSystem';
import type { AccountStorage } from '../../storage/accountStorage';
import { ATTACHMENT_STATUSES, type Attachment, type Draft } from './draft';

const DRAFT_KEY_PREFIX = 'drafts/';
const PANEL_KEY = 'quickPanel';
/** Longer text is stored in a file. */
const MAX_INLINE_TEXT_LENGTH = 20_000;
/** A file write is not atomic, so new text goes to the file that the record does not name. */
const TEXT_FILE_NAMES = ['text-a.json', 'text-b.json'] as const;

const draftRecordSchema = z.object({
  id: z.string(),
  createdAt: z.number(),
  notebookRemoteId: z.string().nullable(),
  title: z.string(),
  /** Empty if `textFileName` is set. */
  text: z.string(),
  textFileName: z.enum(TEXT_FILE_NAMES).nullable(),
  linkField: z.string(),
  links: z.array(z.string()),
  attachments: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      mimeType: z.string().nullable(),
      sizeBytes: z.number().nullable(),
      status: z.enum(ATTACHMENT_STATUSES),
    }),
  ),
});
const panelRecordSchema = z.object({ openDraftId: z.string().nullable() });

type DraftRecord = z.infer<typeof draftRecordSchema>;
type TextFileName = (typeof TEXT_FILE_NAMES)[number];

/** The caller must not overlap two writes or removals of one draft. */
export interface DraftStorage {
  readDrafts(): Promise<Draft[]>;
  writeDraft(draft: Draft): Promise<void>;
  /** Removes the record, then its files. */
  removeDraft(draftId: string): Promise<void>;
  readOpenDraftId(): Promise<string | null>;
  writeOpenDraftId(draftId: string | null): Promise<void>;
  getAttachmentPath(draftId: string, attachmentId: string): string;
  /** Removes the files that neither a draft from `getDraft` nor an invalid record may use. */
  removeOrphanFiles(getDraft: (draftId: string) => Draft | undefined): Promise<void>;
}

/** A copy that was running when the process ended is incomplete. */
function failInterruptedCopy(attachment: Attachment): Attachment {
  return attachment.status === 'copying' ? { ...attachment, status: 'unreadable' } : attachment;
}

export function createDraftStorage(storage: AccountStorage, fileSystem: FileSystem): DraftStorage {
  const { records } = storage;
  const rootDirectory = `${storage.directory}/drafts`;
  /** What each stored record refers to, so that unchanged text is not written again. */
  const textFilesByDraftId = new Map<string, { fileName: TextFileName; text: string }>();
  /** Their text file could not be read. They stay stored for the next launch. */
  const unreadableDraftIds = new Set<string>();

  function getPath(draftId: string, fileName: string): string {
    return `${rootDirectory}/${draftId}/${fileName}`;
  }

  async function readTextFile(draftId: string, fileName: TextFileName): Promise<string> {
    try {
      const json = await fileSystem.readText(getPath(draftId, fileName));
      const text = z.string().parse(JSON.parse(json));
      textFilesByDraftId.set(draftId, { fileName, text });
      return text;
    } catch (error) {
      // A restored backup has the record without its files. The title and links still apply.
      if (error instanceof FileSystemError && error.code === 'notFound') {
        return '';
      }
      throw error;
    }
  }

  async function writeTextFile({ id, text }: Draft): Promise<TextFileName> {
    const storedFile = textFilesByDraftId.get(id);
    if (storedFile?.text === text) {
      return storedFile.fileName;
    }
    const fileName = TEXT_FILE_NAMES[storedFile?.fileName === TEXT_FILE_NAMES[0] ? 1 : 0];
    // JSON keeps an unpaired surrogate, which UTF-8 cannot encode.
    await fileSystem.writeText(getPath(id, fileName), JSON.stringify(text));
    return fileName;
  }

  async function restoreDraft({ textFileName, ...draft }: DraftRecord): Promise<Draft> {
    return {
      ...draft,
      text: textFileName === null ? draft.text : await readTextFile(draft.id, textFileName),
      attachments: draft.attachments.map(failInterruptedCopy),
    };
  }

  async function removeUnusedFiles(draftId: string, getDraft: () => Draft | undefined) {
    for (const fileName of await fileSystem.listDirectory(`${rootDirectory}/${draftId}`)) {
      const isUsed =
        TEXT_FILE_NAMES.some(name => name === fileName) ||
        getDraft()?.attachments.some(
          ({ id, status }) => id === fileName && (status === 'ready' || status === 'copying'),
        );
      if (!isUsed) {
        await fileSystem.removePath(getPath(draftId, fileName));
      }
    }
  }

  return {
    async readDrafts() {
      const draftRecords = await records.readRecords(DRAFT_KEY_PREFIX, draftRecordSchema);
      const drafts: Draft[] = [];
      for (const record of draftRecords) {
        try {
          drafts.push(await restoreDraft(record));
        } catch {
          unreadableDraftIds.add(record.id);
        }
      }
      return drafts;
    },

    async writeDraft(draft) {
      const fileName =
        draft.text.length > MAX_INLINE_TEXT_LENGTH ? await writeTextFile(draft) : null;
      const record: DraftRecord = {
        ...draft,
        text: fileName === null ? draft.text : '',
        textFileName: fileName,
      };
      await records.writeRecords({ [DRAFT_KEY_PREFIX + draft.id]: record });
      if (fileName === null) {
        textFilesByDraftId.delete(draft.id);
      } else {
        textFilesByDraftId.set(draft.id, { fileName, text: draft.text });
      }
    },

    async removeDraft(draftId) {
      await records.removeRecords([DRAFT_KEY_PREFIX + draftId]);
      textFilesByDraftId.delete(draftId);
      await fileSystem.removePath(`${rootDirectory}/${draftId}`);
    },

    async readOpenDraftId() {
      return (await records.readRecord(PANEL_KEY, panelRecordSchema))?.openDraftId ?? null;
    },

    writeOpenDraftId: openDraftId => records.writeRecords({ [PANEL_KEY]: { openDraftId } }),

    getAttachmentPath: getPath,

    async removeOrphanFiles(getDraft) {
      const invalidKeys = new Set(await records.listInvalidKeys(DRAFT_KEY_PREFIX));
      for (const draftId of await fileSystem.listDirectory(rootDirectory)) {
        if (getDraft(draftId) !== undefined) {
          await removeUnusedFiles(draftId, () => getDraft(draftId));
        } else if (
          !invalidKeys.has(DRAFT_KEY_PREFIX + draftId) &&
          !unreadableDraftIds.has(draftId)
        ) {
          await fileSystem.removePath(`${rootDirectory}/${draftId}`);
        }
      }
    },
  };
}
