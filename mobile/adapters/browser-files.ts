import { printLetters } from './browser-letter-printer';
import type { PickedFile, PortalFiles } from './portal-files';

function pickFile(accept: string): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function downloadCsv(fileName: string, content: string): void {
  const link = document.createElement('a');
  link.href = `data:text/csv;charset=utf-8,${encodeURIComponent(content)}`;
  link.download = fileName;
  link.click();
}

export const browserFiles: PortalFiles = { pickFile, downloadCsv, printLetters };
