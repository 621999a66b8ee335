/** Each limit keeps a stored draft, or the work of one Send, bounded. See docs/sharing.md. */
export const MAX_TEXT_LENGTH = 5_000_000;
export const MAX_TITLE_LENGTH = 200;
export const MAX_LINK_COUNT = 200;
export const MAX_LINK_FIELD_LENGTH = 50_000;
export const MAX_ATTACHMENT_COUNT = 200;

export const ATTACHMENT_STATUSES = [
  'copying',
  'ready',
  'unsupported',
  'tooLarge',
  'diskFull',
  'unreadable',
] as const;

export type AttachmentStatus = (typeof ATTACHMENT_STATUSES)[number];

export interface Attachment {
  /** Also the name of the copy in the draft's directory. */
  id: string;
  /** The display name. It is user input: never use it as a path. */
  name: string;
  mimeType: string | null;
  sizeBytes: number | null;
  /** Only a `ready` attachment has a copy and becomes a job. */
  status: AttachmentStatus;
}

export interface DraftContent {
  title: string;
  text: string;
  /** The link field as typed. It may be invalid. */
  linkField: string;
  /** Valid links in addition to the link field, from a share or a paste with several. */
  links: string[];
}

/** Content that the user has not sent yet. */
export interface Draft extends DraftContent {
  id: string;
  createdAt: number;
  attachments: Attachment[];
  /** `null` until the user chooses one. The default or last used notebook applies meanwhile. */
  notebookRemoteId: string | null;
}

export const EMPTY_CONTENT: DraftContent = { title: '', text: '', linkField: '', links: [] };

export function createEmptyDraft(id: string, createdAt: number): Draft {
  return { ...EMPTY_CONTENT, id, createdAt, attachments: [], notebookRemoteId: null };
}

export function isBlank(text: string): boolean {
  return !/\S/.test(text);
}

export function isDraftEmpty(draft: Draft): boolean {
  return (
    [draft.title, draft.text, draft.linkField].every(isBlank) &&
    draft.links.length === 0 &&
    draft.attachments.length === 0
  );
}

/** Returns the drafts that have content, newest first. */
export function listUnsentDrafts(drafts: Record<string, Draft>): Draft[] {
  return Object.values(drafts)
    .filter(draft => !isDraftEmpty(draft))
    .sort((first, second) => first.createdAt - second.createdAt)
    .reverse();
}
