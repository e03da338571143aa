import type { InvitationLetter } from '@seaglass/domain/admin';

export interface PickedFile {
  name: string;
  size: number;
  /** Decodes the file as UTF-8. */
  text(): Promise<string>;
}

/** The browser's file and print dialogs. */
export interface PortalFiles {
  /** Resolves with null when the user cancels. `accept` lists file extensions. */
  pickFile(accept: string): Promise<PickedFile | null>;
  downloadCsv(fileName: string, content: string): void;
  /** Opens the print dialog with one page for each letter. */
  printLetters(letters: InvitationLetter[]): void;
}
