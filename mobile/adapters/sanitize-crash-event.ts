import { AppError } from '@seaglass/domain/core';
import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_TYPE_PATTERN = /^[A-Za-z]{0,30}Error$/;
/** The bundles of Android, iOS and the portal, as the SDK names them. */
const BUNDLE_PATTERN = /^app:\/\/\/(index\.android\.bundle|main\.jsbundle|\S+-[0-9a-f]{32}\.js)$/;

/** The stack parser also reads lines of the message as frames, so only bundle positions remain. */
function sanitizeFrames(frames: StackFrame[]): StackFrame[] {
  return frames
    .filter(({ filename = '' }) => BUNDLE_PATTERN.test(filename))
    .map(({ filename, lineno, colno }) => ({ filename, lineno, colno, in_app: true }));
}

function sanitizeException({ type = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    value: 'Message removed',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: sanitizeFrames(stacktrace?.frames ?? []) },
  };
}

/** Rebuilds `event` from an allow-list, because any message, URL or context can hold user text. */
export function sanitizeCrashEvent(
  event: ErrorEvent,
  { originalException }: { originalException?: unknown }
): ErrorEvent {
  const { event_id, timestamp, platform, level, release, dist, environment, sdk } = event;
  return {
    type: undefined,
    ...{ event_id, timestamp, platform, level, release, dist, environment, sdk },
    debug_meta: event.debug_meta,
    tags: {
      os: event.contexts?.os?.name,
      osVersion: event.contexts?.os?.version,
      reason: originalException instanceof AppError ? originalException.reason : undefined,
    },
    exception: { values: (event.exception?.values ?? [{}]).map(sanitizeException) },
  };
}
