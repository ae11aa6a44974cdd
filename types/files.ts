export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface Files {
  /** Writes an export file and opens the share sheet. */
  shareJson(fileName: string, text: string): Promise<void>;
  /** Prints `html` to an A4 export file and opens the share sheet. */
  sharePdf(fileName: string, html: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes every exported file and every copy of a picked file. */
  deleteExports(): Promise<void>;
}
