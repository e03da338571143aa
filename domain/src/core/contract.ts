import type { z } from 'zod/v3';

import { AppError } from './app-error';

export const ROLES = ['patient', 'expert', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** The interface of one callable function, shared by the client and the server. */
export interface Contract<
  Input extends z.ZodTypeAny = z.ZodTypeAny,
  Output extends z.ZodTypeAny = z.ZodTypeAny,
> {
  name: string;
  /** The roles that may call it. `public` needs no session. */
  roles: readonly Role[] | 'public';
  input: Input;
  output: Output;
  /** The text that a screen shows for each error reason specific to this callable. */
  errorMessages?: Record<string, string>;
}

export function defineContract<Input extends z.ZodTypeAny, Output extends z.ZodTypeAny>(
  contract: Contract<Input, Output>
): Contract<Input, Output> {
  return contract;
}

/** Parses `value`, or throws an `invalid_input` error that names the first invalid field. */
export function parseInput<Schema extends z.ZodTypeAny>(
  schema: Schema,
  value: unknown
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || 'input';
  throw new AppError('invalid_input', `Invalid value for ${field}: ${issue?.code}`, {
    field,
    userMessage: issue?.message,
  });
}
