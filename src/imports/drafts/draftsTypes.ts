import type { StoreApi } from 'zustand/vanilla';
import type { PickedFile } from '../../platform/documents';
import type { Duplicate } from '../queue/importQueue';
import type { JobContent } from '../queue/job';
import type { Draft, DraftContent } from './draft';

export interface DraftsState {
  /** By id. The open draft may be empty; all others have content. */
  drafts: Record<string, Draft>;
  /** The draft that the Quick Panel shows, or `null` while the panel is closed. */
  openDraftId: string | null;
  /** Drafts whose jobs are being persisted. Edits to them are ignored. */
  sendingDraftIds: string[];
  /** Set when files arrive that the plan cannot send, until `dismissUpgradePrompt`. */
  isUpgradePromptPending: boolean;
  /** The latest change is in memory only. */
  didLastWriteFail: boolean;
  /** Set when a share is empty, damaged or above a limit, until `dismissShareError`. */
  isShareErrorPending: boolean;
}

export type DraftEdit = Partial<DraftContent & Pick<Draft, 'notebookRemoteId'>>;

export interface SendResult {
  /** Attachments of the sent drafts that had a failure status. */
  skippedFileCount: number;
  /** Drafts that need a correction before they can be sent. */
  keptDraftCount: number;
}

export interface DraftDuplicate {
  content: JobContent;
  location: Duplicate['location'];
}

/** The unsent content of one account. */
export interface Drafts {
  store: StoreApi<DraftsState>;
  /** Call after the queue has loaded, since a draft whose jobs exist is dropped. */
  load(): Promise<void>;
  /** Does nothing unless `load` succeeded. */
  removeOrphanFiles(): Promise<void>;
  /** Turns pending shares into drafts now, and on each signal, foreground and sign-in. */
  startShareIntake(): void;
  stop(): void;

  /** Shows the newest draft (for `notebookRemoteId`, if given), or else an empty one. */
  openPanel(options?: { notebookRemoteId?: string | null }): void;
  /** Shows a new draft with `files`. Those above a draft's limit go into further drafts. */
  openPanelWithFiles(files: PickedFile[]): Promise<void>;
  openDraft(draftId: string): void;
  openEmptyDraft(): void;
  closePanel(): void;
  dismissUpgradePrompt(): void;
  dismissShareError(): void;

  /** Updates the store at once and persists in the background. */
  editDraft(draftId: string, edit: DraftEdit): void;
  /** Adds pasted text to the text, title and links. Throws `DraftError`. */
  pasteText(draftId: string, text: string): void;
  /** Resolves when each file is copied or has a failure status. Rejects with `DraftError`. */
  attachFiles(draftId: string, files: PickedFile[]): Promise<void>;
  removeAttachment(draftId: string, attachmentId: string): void;
  discardDraft(draftId: string): Promise<void>;

  /**
   * Persists the draft's jobs, then removes the draft and closes its panel. Resolves to `null` if
   * another call is sending it or has sent it. Rejects with `ProRequiredError`, `DraftError` or a
   * storage error, and then the draft is unchanged.
   */
  sendDraft(draftId: string, notebookRemoteId: string): Promise<SendResult | null>;
  /** Sends every valid draft, oldest first. Rejects with `ProRequiredError` before sending any. */
  sendAllDrafts(notebookRemoteId: string): Promise<SendResult>;
  /** Returns the sources of `draft` that the notebook or its queued jobs already have. */
  findDuplicates(draft: Draft, notebookRemoteId: string): Promise<DraftDuplicate[]>;
}
