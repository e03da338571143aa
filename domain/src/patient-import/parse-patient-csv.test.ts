import fc from 'fast-check';
import Papa from 'papaparse';

import { moment } from '../time';
import { IMPORT_FILE_MESSAGES, PATIENT_CSV_TEMPLATE, parsePatientCsv } from '.';

const HEADER = 'Name,Email,Date of birth';
const ZOE = { displayName: 'Zoë Martin', email: 'zoe@example.com', dateOfBirth: '1997-04-18' };

function buildCsv(dates) {
  return [HEADER, ...dates.map((date, index) => `P ${index},p${index}@example.com,"${date}"`)].join(
    '\n'
  );
}

function listDates(result) {
  return result.rows.map((row) => row.dateOfBirth);
}

describe('file layout', () => {
  it.each([
    ['commas', `${HEADER}\nZoë Martin,zoe@example.com,1997-04-18`],
    ['semicolons', 'Name;Email;Date of birth\nZoë Martin;zoe@example.com;1997-04-18'],
    ['tabs', 'Name\tEmail\tDate of birth\nZoë Martin\tzoe@example.com\t1997-04-18'],
    ['a byte-order mark and CRLF', `\uFEFF${HEADER}\r\nZoë Martin,zoe@example.com,1997-04-18\r\n`],
    ['any header case and order', 'DOB,E-MAIL,full_name\n1997-04-18,ZOE@example.com,Zoë Martin'],
    [
      'a title with commas',
      'Patients, by name, 2027\n\nName;Email;DOB\nZoë Martin;zoe@example.com;1997-04-18',
    ],
    [
      'empty rows and columns',
      `,,,\n,${HEADER},\n,,,\n,Zoë Martin,zoe@example.com,1997-04-18,\n \n`,
    ],
    ['unknown columns', `Id,${HEADER}\n7,Zoë Martin,zoe@example.com,1997-04-18`],
    ['padded cells', `${HEADER}\n Zoe\u0308\u00a0 Martin , zoe@example.com , 1997-04-18 `],
    [
      'first and last names',
      'Last name,First name,Email,DOB\nMartin,Zoë,zoe@example.com,1997-04-18',
    ],
    ['a name and a surname', 'Name,Surname,Email,DOB\nZoë,Martin,zoe@example.com,1997-04-18'],
    [
      'a full name and a surname',
      'Name,Surname,Email,DOB\nZoë Martin,Martin,zoe@example.com,1997-04-18',
    ],
  ])('reads a file with %s', (_, text) => {
    expect(parsePatientCsv(text)).toMatchObject({ rows: [ZOE], errors: [] });
  });

  it('reads the optional columns of the template', () => {
    const row = 'Zoë Martin,zoe@example.com,1997-04-18,0212 555 0142,Ada@example.com';
    expect(parsePatientCsv(PATIENT_CSV_TEMPLATE + row).rows).toMatchObject([
      { ...ZOE, phone: '0212 555 0142', expertEmail: 'ada@example.com' },
    ]);
  });

  it('E20: keeps markup, a formula and other scripts in a name', () => {
    const name = '今天 مرحبا 🙂 <b>& =1+1';
    const { rows } = parsePatientCsv(`${HEADER}\n${name},a@example.com,1997-04-18`);
    expect(rows[0].displayName).toBe(name);
  });

  it('reads back any names that a spreadsheet writes', () => {
    const nameArbitrary = fc.stringMatching(/^[A-Zé][a-z,;"'-]{0,12}( [a-z,;"]{1,8})?$/);
    fc.assert(
      fc.property(
        fc.array(nameArbitrary, { minLength: 1 }),
        fc.constantFrom(',', ';', '\t'),
        (names, delimiter) => {
          const data = names.map((name, index) => [name, `p${index}@example.com`, '1997-04-18']);
          const text = Papa.unparse({ fields: HEADER.split(','), data }, { delimiter });
          expect(parsePatientCsv(text).rows.map((row) => row.displayName)).toEqual(names);
        }
      ),
      { seed: 8 }
    );
  });
});

describe('dates', () => {
  it.each([
    '1997-04-18',
    '1997/4/18',
    '19970418',
    '18/04/1997',
    '4/18/1997',
    '18.04.1997',
    '4/18/97',
    '18 April 1997',
    '18-Apr-97',
    '18APR1997',
    'April 18th, 1997',
    'Friday, Apr. 18, 1997',
    '1997-04-18 00:00:00',
    '1997-04-18T00:00:00.000Z',
    '4/18/1997 12:00 AM',
  ])('reads %s', (text) => {
    expect(listDates(parsePatientCsv(buildCsv([text])))).toEqual(['1997-04-18']);
  });

  it.each([
    '1997-02-30',
    '35538',
    '18/04/25',
    '18/04',
    '0997-04-18',
    '1997-04-17T22:00:00Z',
    '18 Ju 1997',
  ])('refuses %s', (text) => {
    expect(parsePatientCsv(buildCsv([text]))).toMatchObject({
      rows: [],
      errors: [{ lineNumber: 2, message: expect.stringContaining(text) }],
    });
  });

  it('withholds a row whose day and month are ambiguous', () => {
    const result = parsePatientCsv(buildCsv(['03/04/1990', '1997-04-18']));
    expect(result).toMatchObject({ isDateOrderAmbiguous: true, errors: [{ lineNumber: 2 }] });
    expect(listDates(result)).toEqual(['1997-04-18']);
  });

  it.each([
    ['DMY', '1990-04-03'],
    ['MDY', '1990-03-04'],
  ] as const)('applies the chosen order %s', (dateOrder, expectedDate) => {
    expect(parsePatientCsv(buildCsv(['03/04/1990']), dateOrder)).toMatchObject({
      isDateOrderAmbiguous: false,
      rows: [{ dateOfBirth: expectedDate }],
    });
  });

  it('applies the order that another row proves', () => {
    const result = parsePatientCsv(buildCsv(['03/04/1990', '25/12/1980']));
    expect(listDates(result)).toEqual(['1990-04-03', '1980-12-25']);
  });

  it('stays ambiguous when rows prove both orders', () => {
    const result = parsePatientCsv(buildCsv(['03/04/1990', '25/12/1980', '12/25/1980']));
    expect(result.isDateOrderAmbiguous).toBe(true);
  });

  it('needs no order when the day equals the month', () => {
    expect(listDates(parsePatientCsv(buildCsv(['05/05/1990'])))).toEqual(['1990-05-05']);
  });

  it('refuses a date that contradicts the chosen order', () => {
    expect(parsePatientCsv(buildCsv(['12/25/1980']), 'DMY').errors[0].message).toContain(
      'when the day comes first'
    );
  });

  it('never returns another date than the one written', () => {
    const dateArbitrary = fc
      .date({ min: new Date('1925-01-01'), max: new Date('2019-12-31'), noInvalidDate: true })
      .map((date) => moment.utc(date));
    const patternArbitrary = fc.constantFrom(
      'D/M/YYYY',
      'MM/DD/YYYY',
      'DD.MM.YY',
      'M/D/YY',
      'D MMM YY'
    );
    fc.assert(
      fc.property(
        fc.array(dateArbitrary, { minLength: 1, maxLength: 4 }),
        patternArbitrary,
        (dates, pattern) => {
          const { rows, errors } = parsePatientCsv(
            buildCsv(dates.map((date) => date.format(pattern)))
          );
          expect(rows.length + errors.length).toBe(dates.length);
          for (const row of rows)
            expect(row.dateOfBirth).toBe(dates[row.lineNumber - 2].format('YYYY-MM-DD'));
        }
      ),
      { seed: 8, numRuns: 300 }
    );
  });
});

describe('bad input', () => {
  it('counts titles, empty rows and quoted line breaks in lineNumber', () => {
    const text = `Title\r\n\r\n${HEADER}\r\n"Zoë\r\nMartin",zoe@example.com,1997-04-18\r\n\r\nSam,sam,1990-01-20`;
    expect(parsePatientCsv(text)).toMatchObject({ rows: [ZOE], errors: [{ lineNumber: 7 }] });
  });

  it('names every invalid field of a row', () => {
    expect(parsePatientCsv(`${HEADER},Phone\n,sam,1990-01-20,2.1E+09`).errors[0].message).toMatch(
      /^Name is missing\. Email “sam”: .* Phone “2\.1E\+09”: /
    );
  });

  it('refuses the second row with one e-mail address', () => {
    const text = `${HEADER}\nZoë Martin,zoe@example.com,1997-04-18\nZed,ZOE@example.com,1990-01-20`;
    expect(parsePatientCsv(text)).toMatchObject({
      rows: [ZOE],
      errors: [{ lineNumber: 3, message: expect.stringContaining('line 2') }],
    });
  });

  it.each([
    [
      'an unquoted separator',
      'Email,DOB,Name\nzoe@example.com,1997-04-18,Martin, Zoë',
      'more cells',
    ],
    [
      'an unclosed quote',
      `${HEADER}\n"Zoë,zoe@example.com,1997-04-18\nSam,s@example.com,1990-01-20`,
      'quotation mark',
    ],
    ['a missing column', 'Name,Email\nZoë,zoe@example.com', 'no “Date of birth” column'],
    [
      'a repeated column',
      `${HEADER},E-mail\nZoë,a@example.com,1997-04-18,b@example.com`,
      'two “Email”',
    ],
    ['no header', 'Zoë,zoe@example.com,1997-04-18', IMPORT_FILE_MESSAGES.noHeader],
    ['no content', '', IMPORT_FILE_MESSAGES.noHeader],
    ['only a header', PATIENT_CSV_TEMPLATE, IMPORT_FILE_MESSAGES.noRows],
    [
      'Latin-1 text',
      Buffer.from(`${HEADER}\nZoë,a@example.com,1997-04-18`, 'latin1').toString(),
      'CSV UTF-8',
    ],
    ['UTF-16 text', Buffer.from(buildCsv(['1997-04-18']), 'utf16le').toString(), 'CSV UTF-8'],
    ['5,001 rows', buildCsv(Array(5001).fill('1997-04-18')), '5,000 rows'],
    ['more than 5 MB', 'x'.repeat(5 * 1024 * 1024 + 1), '5 MB'],
  ])('refuses a file with %s', (_, text, expectedMessage) => {
    expect(parsePatientCsv(text)).toMatchObject({
      rows: [],
      errors: [{ message: expect.stringContaining(expectedMessage) }],
    });
  });

  it('accepts 5,000 rows', () => {
    expect(parsePatientCsv(buildCsv(Array(5000).fill('1997-04-18'))).rows).toHaveLength(5000);
  });
});
