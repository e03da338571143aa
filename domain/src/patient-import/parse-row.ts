import { COLUMN_LABELS, type ColumnName, type Columns, readFields } from './columns';
import { type ImportError, type ImportRow, importRowSchema } from './contracts';
import type { CsvRecord } from './csv-table';
import { type DateOrder, isAmbiguousDate, readDate } from './date-spellings';

const MAX_QUOTED_LENGTH = 40;

function quoteValue(value: string): string {
  const isLong = value.length > MAX_QUOTED_LENGTH;
  return `“${isLong ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value}”`;
}

function describeDateProblem(text: string, dateOrder: DateOrder | null): string {
  const readings = readDate(text);
  if (!dateOrder && isAmbiguousDate(readings)) {
    return 'The day and the month could be either way round. Choose which comes first.';
  }
  if (readings.DMY ?? readings.MDY) {
    return `This is not a date when the ${dateOrder === 'DMY' ? 'day' : 'month'} comes first.`;
  }
  return 'Enter a real date with a four-digit year, such as 1997-04-18.';
}

function resolveDate(text: string, dateOrder: DateOrder | null): string | null {
  const readings = readDate(text);
  if (dateOrder) return readings[dateOrder];
  return isAmbiguousDate(readings) ? null : (readings.DMY ?? readings.MDY);
}

function describeRecordProblem(columns: Columns, record: CsvRecord): string | null {
  if (record.hasQuoteError) {
    return 'A quotation mark here is misplaced or never closed, so the lines after it may not have been read. Fix it and choose the file again.';
  }
  if (record.cells.slice(columns.length).some((cell) => cell.trim() !== '')) {
    return 'This row has more cells than the header. Put quotation marks around a value that contains the separator.';
  }
  return null;
}

export function parseRow(
  columns: Columns,
  record: CsvRecord,
  dateOrder: DateOrder | null
): ImportRow | ImportError {
  const { lineNumber } = record;
  const recordProblem = describeRecordProblem(columns, record);
  if (recordProblem) return { lineNumber, message: recordProblem };

  const fields = readFields(columns, record.cells);
  const dateOfBirth = resolveDate(fields.dateOfBirth, dateOrder);
  const expertEmail = fields.expertEmail || null;
  const result = importRowSchema.safeParse({ ...fields, lineNumber, dateOfBirth, expertEmail });
  if (result.success) return result.data;

  const causes = new Map(result.error.issues.map((issue) => [issue.path[0], issue.message]));
  if (!dateOfBirth) causes.set('dateOfBirth', describeDateProblem(fields.dateOfBirth, dateOrder));
  const messages = Object.entries(fields)
    .filter(([name]) => causes.has(name))
    .map(([name, value]) => {
      const label = COLUMN_LABELS[name as ColumnName];
      return value ? `${label} ${quoteValue(value)}: ${causes.get(name)}` : `${label} is missing.`;
    });
  return { lineNumber, message: messages.join(' ') };
}
