import type { ExportFiles } from '@/adapters/export-files';

const fileNamesByUrl = new Map<string, string>();

/** Downloads in place of the share sheet. A PDF arrives as the HTML that a phone would print. */
export const previewExportFiles: ExportFiles = {
  async createFile(format, fileName, content) {
    const url = URL.createObjectURL(new Blob([content]));
    fileNamesByUrl.set(url, format === 'pdf' ? `${fileName}.html` : fileName);
    return url;
  },
  async shareFile(_, url) {
    const attributes = { href: url, download: fileNamesByUrl.get(url) };
    Object.assign(document.createElement('a'), attributes).click();
  },
  removeFiles() {
    fileNamesByUrl.forEach((_, url) => URL.revokeObjectURL(url));
    fileNamesByUrl.clear();
  },
};
