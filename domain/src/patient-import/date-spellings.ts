import { localDateSchema } from '../core';
import { moment } from '../time';

export type DateOrder = 'DMY' | 'MDY';

/** The date that a text denotes under each order, or null where it denotes none. */
export type DateReadings = Record<DateOrder, string | null>;

const MAX_DATE_LENGTH = 60;
const MONTH_NAMES = moment.months().map((name) => name.toLowerCase());

/** A time in a named zone is dropped only at midnight: any other may belong to the next date. */
const TIME_SUFFIX =
  /[t ](00:00(:00(\.0+)?)? ?(z|[+-]\d\d:?\d\d)|\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?)$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b/;

/** A two-digit year is expanded only where one century alone is plausible for a living patient. */
function expandYear(year: string): string | null {
  if (year.length !== 2) return year;
  if (Number(year) >= 40) return `19${year}`;
  return Number(year) < 20 ? `20${year}` : null;
}

function getMonthNumber(month: string): string {
  if (!/^[a-z]{3,}$/.test(month)) return month;
  return String(MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1);
}

function buildDate(year: string, month: string, day: string): string | null {
  const monthNumber = getMonthNumber(month).padStart(2, '0');
  const date = `${expandYear(year)}-${monthNumber}-${day.padStart(2, '0')}`;
  return localDateSchema.safeParse(date).success ? date : null;
}

function splitDate(text: string): string[] {
  return text
    .toLowerCase()
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th)\b( of\b)?/, '$1')
    .replace(/^(\d+)([a-z]+)(\d+)$/, '$1-$2-$3')
    .split(/[\s,./\u2010-\u2015-]+/)
    .filter(Boolean);
}

/** Reads spellings such as 1997-04-18, 18/04/1997, 4/18/97, 18-Apr-1997 and April 18th, 1997. */
export function readDate(text: string): DateReadings {
  const parts = text.length <= MAX_DATE_LENGTH ? splitDate(text) : [];
  if (parts.length !== 3) return { DMY: null, MDY: null };
  const [first = '', second = '', third = ''] = parts;

  if (/^\d{4}$/.test(first)) {
    const date = buildDate(first, second, third);
    return { DMY: date, MDY: date };
  }
  const dayFirstDate = buildDate(third, second, first);
  const monthFirstDate = buildDate(third, first, second);
  if (/[a-z]/.test(first + second)) {
    const date = dayFirstDate ?? monthFirstDate;
    return { DMY: date, MDY: date };
  }
  return { DMY: dayFirstDate, MDY: monthFirstDate };
}

/** Returns the order that some dates prove and none contradicts, or null. */
export function inferDateOrder(readings: DateReadings[]): DateOrder | null {
  const hasDayFirstDate = readings.some(({ DMY, MDY }) => DMY && !MDY);
  const hasMonthFirstDate = readings.some(({ DMY, MDY }) => MDY && !DMY);
  if (hasDayFirstDate === hasMonthFirstDate) return null;
  return hasDayFirstDate ? 'DMY' : 'MDY';
}

/** True when both orders give a date and the two dates differ. */
export function isAmbiguousDate({ DMY, MDY }: DateReadings): boolean {
  return DMY !== null && MDY !== null && DMY !== MDY;
}
