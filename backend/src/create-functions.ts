import { AppError } from '@seaglass/domain/core';
import { onInit } from 'firebase-functions/core';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import {
  type FunctionsErrorCode,
  HttpsError,
  type Request,
  onCall,
} from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import type { BackendContext, CallableDefinition, TriggerDefinition } from './core';
import { invokeCallable } from './core/invoke-callable';
import { callables, jobs, triggers } from './features';

const JOB_TIMEOUT_SECONDS = 540;
/** An instance serves up to 80 requests at once, which leaves little of the default 256 MiB. */
const MEMORY = '512MiB';

const ERROR_CODES: Record<string, FunctionsErrorCode> = {
  invalid_input: 'invalid-argument',
  session_ended: 'unauthenticated',
  permission_denied: 'permission-denied',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  unavailable: 'unavailable',
};

export interface FunctionsOptions {
  /** Called when an instance starts. Secrets are not readable earlier. */
  createContext: () => BackendContext;
  secrets: string[];
}

function convertToHttpsError({ reason, message, details }: AppError): HttpsError {
  const code = ERROR_CODES[reason] ?? 'failed-precondition';
  return new HttpsError(code, message, { reason, ...details });
}

/** Google's front end appends the peer address. Earlier entries come from the client. */
function getIpAddress(request: Request): string {
  return request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? request.ip ?? 'unknown';
}

/** Returns every Cloud Function by its deployed name. */
export function createFunctions({ createContext, secrets }: FunctionsOptions): object {
  const commonOptions = { secrets, memory: MEMORY } as const;
  let context: BackendContext;
  onInit(() => {
    context = createContext();
  });

  function createCallable(callable: CallableDefinition): unknown {
    return onCall(commonOptions, async ({ auth, data, rawRequest }) => {
      const invocation = { claims: auth?.token, data, ipAddress: getIpAddress(rawRequest) };
      try {
        return await invokeCallable(context, callable, invocation);
      } catch (error) {
        throw error instanceof AppError ? convertToHttpsError(error) : error;
      }
    });
  }

  function createTrigger({ document, event, handle }: TriggerDefinition): unknown {
    const options = { ...commonOptions, document, retry: true };
    if (event === 'created') {
      return onDocumentCreated(options, ({ data }) =>
        handle(context, { before: null, after: data?.data() ?? null })
      );
    }
    return onDocumentWritten(options, ({ data }) =>
      handle(context, { before: data?.before.data() ?? null, after: data?.after.data() ?? null })
    );
  }

  return Object.fromEntries([
    ...callables.map((callable) => [callable.contract.name, createCallable(callable)]),
    ...triggers.map((trigger) => [trigger.name, createTrigger(trigger)]),
    ...jobs.map(({ name, schedule, run }) => [
      name,
      onSchedule({ ...commonOptions, schedule, timeoutSeconds: JOB_TIMEOUT_SECONDS }, () =>
        run(context)
      ),
    ]),
  ]);
}
