import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { ExportFiles } from './export-files';

/** expo-print writes to this cache directory, so one removal also covers an interrupted print. */
const DIRECTORY_NAME = 'Print';

/** In points. iOS takes the margins from this option, and Android from the page's CSS. */
const PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export const expoExportFiles: ExportFiles = {
  async createFile(format, fileName, content) {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    if (format === 'pdf') {
      const { uri } = await printToFileAsync({ html: content, margins: PAGE_MARGINS });
      new File(uri).move(file);
    } else {
      file.create();
      file.write(content);
    }
    return file.uri;
  },
  shareFile: (format, uri) => shareAsync(uri, FILE_TYPES[format]),
  removeFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
