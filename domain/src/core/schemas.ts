import { z } from 'zod/v3';

/** A document id. It has no `/`, which would change a path, and no reserved `__` prefix. */
export const idSchema = z.string().regex(/^(?!__)[\w:-]{1,160}$/, 'This id is not valid.');

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.number().int().nonnegative().max(8.64e15);

export const localDateSchema = z.string().date('Enter the date as YYYY-MM-DD.');

/** Both dates are included. */
export const datePeriodSchema = z
  .object({ startDate: localDateSchema, endDate: localDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: "The last day can't be before the first day.",
  });

export const localTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter the time as HH:mm, such as 09:00.');

const EMAIL_MESSAGE = 'Enter an email address such as name@example.com.';
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.string().email(EMAIL_MESSAGE));

export const emptySchema = z.object({});

/** Trimmed text of at most `maxLength` UTF-16 code units, the unit of `size()` in the rules. */
export function createTextSchema(label: string, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `${label} can have up to ${maxLength.toLocaleString('en-US')} characters.`);
}

/** Like `createTextSchema`, but blank text and null both become null. */
export function createOptionalTextSchema(
  label: string,
  maxLength: number
): z.ZodType<string | null, z.ZodTypeDef, string | null> {
  return createTextSchema(label, maxLength)
    .nullable()
    .transform((text) => text || null);
}

export const displayNameSchema = createTextSchema('The name', 100).min(1, 'Enter a name.');

const PHONE_MESSAGE = 'Enter a phone number such as (212) 555-0142.';
export const phoneSchema = z
  .string()
  .trim()
  .regex(/^[\d\s+().-]{3,30}$/, PHONE_MESSAGE)
  .regex(/\d\D*\d\D*\d/, PHONE_MESSAGE);

export const optionalPhoneSchema = createOptionalTextSchema('The phone number', 30).pipe(
  phoneSchema.nullable()
);
