import Papa from 'papaparse';

import { type Columns, identifyColumns } from './columns';

const DELIMITERS = [',', ';', '\t'];
const BLANK_CHARACTERS = [...DELIMITERS, ' ', '\n'];
const HEADER_SEARCH_RECORD_COUNT = 50;
const MAX_HEADER_CELL_COUNT = 500;

export interface CsvRecord {
  /** The line on which the record starts. A quoted cell can span several lines. */
  lineNumber: number;
  cells: string[];
  hasQuoteError: boolean;
}

export interface CsvTable {
  headerLineNumber: number;
  columns: Columns;
  records: CsvRecord[];
}

/** Reads at most `maxCount` records that are not blank. Lines of `text` end with `\n`. */
function readRecords(text: string, delimiter: string, maxCount: number): CsvRecord[] {
  const records: CsvRecord[] = [];
  let lineNumber = 1;
  let offset = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors, meta }, parser) {
      if (cells.some((cell) => cell.trim() !== '')) {
        records.push({ lineNumber, cells, hasQuoteError: errors.length > 0 });
      }
      lineNumber += text.slice(offset, meta.cursor).split('\n').length - 1;
      offset = meta.cursor;
      if (records.length === maxCount) parser.abort();
    },
  });
  return records;
}

/** A spreadsheet can save a million empty rows below the data, which are slow to parse. */
function removeTrailingBlankLines(text: string): string {
  let index = text.length - 1;
  while (index >= 0 && BLANK_CHARACTERS.includes(text.charAt(index))) index -= 1;
  const lineEnd = text.indexOf('\n', index);
  return lineEnd === -1 ? text : text.slice(0, lineEnd);
}

/**
 * Finds the header, which is the early record that names the most known columns under any
 * delimiter. Papa's own delimiter detection fails when a title precedes the header.
 */
export function readCsvTable(text: string, maxRecordCount: number): CsvTable | null {
  const normalizedText = removeTrailingBlankLines(
    text.replace(/^\uFEFF+/, '').replace(/\r\n?/g, '\n')
  );
  const candidates = DELIMITERS.flatMap((delimiter) =>
    readRecords(normalizedText, delimiter, HEADER_SEARCH_RECORD_COUNT).map((record, index) => {
      const columns = identifyColumns(record.cells.slice(0, MAX_HEADER_CELL_COUNT));
      const knownCount = new Set(columns.filter(Boolean)).size;
      return { delimiter, index, lineNumber: record.lineNumber, columns, knownCount };
    })
  );
  const [header] = candidates.sort((first, second) => second.knownCount - first.knownCount);
  if (!header?.knownCount) return null;

  const firstDataIndex = header.index + 1;
  const records = readRecords(normalizedText, header.delimiter, firstDataIndex + maxRecordCount);
  return {
    headerLineNumber: header.lineNumber,
    columns: header.columns,
    records: records.slice(firstDataIndex),
  };
}
