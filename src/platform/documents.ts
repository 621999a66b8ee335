export interface PickedFile {
  /** The display name. It is user input: never use it as a path. */
  name: string;
  mimeType: string | null;
  sizeBytes: number | null;
  /** Copies the file to a `FileSystem` path. Rejects with `FileSystemError`. */
  copyTo(destinationPath: string): Promise<void>;
}

/** The system's file picker and share sheet. */
export interface Documents {
  /** Resolves to no files if the user cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
  /** Offers the file at a `FileSystem` path under its own name. Resolves to `false` on cancel. */
  shareFile(path: string, mimeType: string): Promise<boolean>;
}
