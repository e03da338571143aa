import { normalizeSearchText } from '../patient';

/** Each pattern matches a header after `normalizeHeader`. */
const HEADER_PATTERNS = {
  displayName: /^((patients?|clients?|full|display|patientfull)?name|patient)$/,
  firstName: /^(patients?)?(firstname|givenname|forename)$/,
  lastName: /^(patients?)?(lastname|familyname|surname)$/,
  email: /^(patients?|clients?)?e?mail(address)?$/,
  dateOfBirth: /^(patients?)?(dateofbirth|dob|birthdate|birthday|born)$/,
  phone: /^(patients?)?(phone|telephone|tel|mobile|mobilephone|cell|cellphone)(number|no)?$/,
  expertEmail: /^(assigned)?(expert|clinician|doctor|therapist)s?(e?mail(address)?)?$/,
};
export type ColumnName = keyof typeof HEADER_PATTERNS;

const COLUMN_NAMES = Object.keys(HEADER_PATTERNS) as ColumnName[];

/** The column of each cell of a header row. An unknown header gives undefined and is ignored. */
export type Columns = (ColumnName | undefined)[];

export const COLUMN_LABELS: Record<ColumnName, string> = {
  displayName: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  email: 'Email',
  dateOfBirth: 'Date of birth',
  phone: 'Phone',
  expertEmail: 'Expert email',
};

/** Drops case, accents, punctuation, and a note in brackets such as "(optional)". */
function normalizeHeader(header: string): string {
  return normalizeSearchText(header).replace(/\([^()]*\)|\[[^[\]]*\]|[^a-z]/g, '');
}

export function identifyColumns(cells: string[]): Columns {
  return cells.map((cell) => {
    const header = normalizeHeader(cell);
    return COLUMN_NAMES.find((name) => HEADER_PATTERNS[name].test(header));
  });
}

function listMissingColumns(columns: Columns): ColumnName[] {
  const hasSplitName = columns.includes('firstName') && columns.includes('lastName');
  const requiredNames: ColumnName[] = hasSplitName
    ? ['email', 'dateOfBirth']
    : ['displayName', 'email', 'dateOfBirth'];
  return requiredNames.filter((name) => !columns.includes(name));
}

/** Returns the text for the screen when `columns` cannot be imported, and otherwise null. */
export function describeHeaderProblem(columns: Columns): string | null {
  const missingLabels = listMissingColumns(columns).map((name) => `“${COLUMN_LABELS[name]}”`);
  if (missingLabels.length > 0) {
    return `The header has no ${missingLabels.join(' or ')} column. Add it, or start from the template.`;
  }
  const repeatedName = columns.find((name, index) => name && columns.indexOf(name) < index);
  return repeatedName
    ? `The header has two “${COLUMN_LABELS[repeatedName]}” columns. Keep only one.`
    : null;
}

/** Beside only "First name" or only "Surname", a "Name" cell may be the whole or the other part. */
function joinName(name: string, firstName: string, lastName: string): string {
  if (firstName && lastName) return `${firstName} ${lastName}`;
  if (` ${name} `.includes(` ${firstName || lastName} `)) return name;
  return `${firstName} ${name} ${lastName}`.trim();
}

/** Returns the cells of a data row by column, with white space collapsed. */
export function readFields(
  columns: Columns,
  cells: string[]
): Record<Exclude<ColumnName, 'firstName' | 'lastName'>, string> {
  function readCell(name: ColumnName): string {
    return (cells[columns.indexOf(name)] ?? '').normalize('NFC').replace(/\s+/g, ' ').trim();
  }
  return {
    displayName: joinName(readCell('displayName'), readCell('firstName'), readCell('lastName')),
    email: readCell('email'),
    dateOfBirth: readCell('dateOfBirth'),
    phone: readCell('phone'),
    expertEmail: readCell('expertEmail'),
  };
}
