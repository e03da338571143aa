const COMMON_ERROR_MESSAGES = {
  invalid_input: 'Please check what you entered.',
  session_ended: 'Your session has ended. Please sign in again.',
  permission_denied: "You don't have access to this.",
  not_found: 'This is no longer available.',
  rate_limited: 'Too many tries. Please wait a few minutes.',
  unavailable: "We couldn't connect. Check your connection and try again.",
  internal: 'Something went wrong on our side. Please try again.',
};

/** A reason that any operation can fail with, or one from a contract's `errorMessages`. */
export type ErrorReason = keyof typeof COMMON_ERROR_MESSAGES | (string & {});

export interface AppErrorDetails {
  /** Dotted path of the input field that caused the error. */
  field?: string;
  /** Text for the screen. It replaces the default text of `reason`. */
  userMessage?: string;
}

/** An expected failure. `message` is technical and never contains user content. */
export class AppError extends Error {
  constructor(
    readonly reason: ErrorReason,
    message: string,
    readonly details: AppErrorDetails = {}
  ) {
    super(message);
    this.name = 'AppError';
  }
}

export function getErrorReason(error: unknown): ErrorReason {
  return error instanceof AppError ? error.reason : 'internal';
}

/** Returns the text that a screen shows for `error`. */
export function getErrorMessage(error: unknown): string {
  const messages: Record<string, string> = COMMON_ERROR_MESSAGES;
  const userMessage = error instanceof AppError ? error.details.userMessage : undefined;
  return userMessage ?? messages[getErrorReason(error)] ?? COMMON_ERROR_MESSAGES.internal;
}
