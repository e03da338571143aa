import type { ExportFiles } from '@/adapters/export-files';

interface FakeExportFiles extends ExportFiles {
  /** The content of each temporary file, by its name. */
  files: Map<string, string>;
  sharedFiles: { fileName: string; content: string }[];
}

export function createFakeExportFiles(): FakeExportFiles {
  const files = new Map<string, string>();
  const sharedFiles: FakeExportFiles['sharedFiles'] = [];
  return {
    files,
    sharedFiles,
    async createFile(_, fileName, content) {
      files.set(fileName, content);
      return fileName;
    },
    async shareFile(_, fileName) {
      const content = files.get(fileName);
      if (content === undefined) throw new Error(`${fileName} does not exist`);
      sharedFiles.push({ fileName, content });
    },
    removeFiles: () => files.clear(),
  };
}
