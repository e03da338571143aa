export type ExportFormat = 'pdf' | 'json';

export interface ExportFiles {
  /** Returns the URI of a new temporary file. The `content` of a PDF is HTML. */
  createFile(format: ExportFormat, fileName: string, content: string): Promise<string>;
  /** Resolves when the share sheet has closed, whether or not the file was shared. */
  shareFile(format: ExportFormat, uri: string): Promise<void>;
  /** Removes every temporary file, including those of an earlier run of the app. */
  removeFiles(): void;
}
