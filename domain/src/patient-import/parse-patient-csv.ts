import { describeHeaderProblem, readFields } from './columns';
import type { ImportError, ImportRow } from './contracts';
import { type CsvTable, readCsvTable } from './csv-table';
import { type DateOrder, inferDateOrder, isAmbiguousDate, readDate } from './date-spellings';
import { parseRow } from './parse-row';

const MAX_IMPORT_ROW_COUNT = 5000;
export const MAX_IMPORT_BYTE_COUNT = 5 * 1024 * 1024;

export const IMPORT_FILE_MESSAGES = {
  tooLarge: 'This file is larger than 5 MB. Split it into smaller files.',
  tooManyRows: 'This file has more than 5,000 rows. Split it into smaller files.',
  notUtf8:
    'This file isn’t saved as UTF-8. In your spreadsheet, choose Save As and then “CSV UTF-8”.',
  noHeader:
    'We found no header row with Name, Email and Date of birth. Add one, or start from the template.',
  noRows: 'There are no patients below the header.',
};

export interface ParsedPatientCsv {
  rows: ImportRow[];
  errors: ImportError[];
  /** True while some dates need the caller's `dateOrder`. Their rows are in `errors`. */
  isDateOrderAmbiguous: boolean;
  /** The order used: the caller's, or else the one that the file's own dates prove. */
  dateOrder: DateOrder | null;
}

function rejectFile(message: string, lineNumber = 1): ParsedPatientCsv {
  const errors = [{ lineNumber, message }];
  return { rows: [], errors, isDateOrderAmbiguous: false, dateOrder: null };
}

function parseTable({ columns, records }: CsvTable, chosenOrder?: DateOrder): ParsedPatientCsv {
  const readings = records.map(({ cells }) => readDate(readFields(columns, cells).dateOfBirth));
  const dateOrder = chosenOrder ?? inferDateOrder(readings);
  const rowsByEmail = new Map<string, ImportRow>();
  const errors: ImportError[] = [];

  for (const record of records) {
    const row = parseRow(columns, record, dateOrder);
    if ('message' in row) {
      errors.push(row);
      continue;
    }
    const earlierRow = rowsByEmail.get(row.email);
    if (earlierRow) {
      const message = `Email “${row.email}” is already on line ${earlierRow.lineNumber}. Each patient needs their own.`;
      errors.push({ lineNumber: row.lineNumber, message });
    } else {
      rowsByEmail.set(row.email, row);
    }
  }
  const isDateOrderAmbiguous = !dateOrder && readings.some(isAmbiguousDate);
  return { rows: [...rowsByEmail.values()], errors, isDateOrderAmbiguous, dateOrder };
}

/** Reads a patient list as spreadsheets save it. Bad input gives `errors` and never throws. */
export function parsePatientCsv(text: string, dateOrder?: DateOrder): ParsedPatientCsv {
  if (text.length > MAX_IMPORT_BYTE_COUNT) return rejectFile(IMPORT_FILE_MESSAGES.tooLarge);
  // Decoding another encoding as UTF-8 leaves replacement characters or, from UTF-16, NULs.
  if (text.includes('\uFFFD') || text.includes('\0')) {
    return rejectFile(IMPORT_FILE_MESSAGES.notUtf8);
  }
  const table = readCsvTable(text, MAX_IMPORT_ROW_COUNT + 1);
  if (!table) return rejectFile(IMPORT_FILE_MESSAGES.noHeader);

  const { columns, records, headerLineNumber } = table;
  const headerProblem = describeHeaderProblem(columns);
  if (headerProblem) return rejectFile(headerProblem, headerLineNumber);
  if (records.length === 0) return rejectFile(IMPORT_FILE_MESSAGES.noRows, headerLineNumber);
  const excessRecord = records[MAX_IMPORT_ROW_COUNT];
  if (excessRecord) return rejectFile(IMPORT_FILE_MESSAGES.tooManyRows, excessRecord.lineNumber);
  return parseTable(table, dateOrder);
}
