export type DraftErrorCode =
  | 'nothingToSend'
  | 'nothingToPaste'
  | 'invalidLink'
  | 'copyInProgress'
  | 'textTooLong'
  | 'tooManyLinks'
  | 'tooManyFiles';

/** An action on a draft was refused. The draft is unchanged. */
export class DraftError extends Error {
  readonly code: DraftErrorCode;

  constructor(code: DraftErrorCode) {
    super(`Draft action was refused with code ${code}`);
    this.name = 'DraftError';
    this.code = code;
  }
}
