import type { Contract } from '@seaglass/domain/core';
import type { User } from '@seaglass/domain/user';
import type { z } from 'zod/v3';

import type { BackendContext } from './context';

export interface CallableRequest<Input, Caller> {
  input: Input;
  caller: Caller;
  /** The client's IP address, for rate limits before sign-in. */
  ipAddress: string;
}

export interface CallableDefinition<
  Input extends z.ZodTypeAny = z.ZodTypeAny,
  Output extends z.ZodTypeAny = z.ZodTypeAny,
> {
  contract: Contract<Input, Output>;
  /** `caller` is null only when the contract is public. */
  handle(
    context: BackendContext,
    request: CallableRequest<z.output<Input>, User | null>
  ): Promise<z.input<Output>>;
}

/** `handle` runs after the session, the role and the input have been checked against `contract`. */
export function defineCallable<Input extends z.ZodTypeAny, Output extends z.ZodTypeAny>(
  contract: Contract<Input, Output>,
  handle: (
    context: BackendContext,
    request: CallableRequest<z.output<Input>, User>
  ) => Promise<z.input<Output>>
): CallableDefinition<Input, Output> {
  if (contract.roles === 'public') throw new Error(`${contract.name} needs definePublicCallable`);
  return { contract, handle };
}

export function definePublicCallable<Input extends z.ZodTypeAny, Output extends z.ZodTypeAny>(
  contract: Contract<Input, Output>,
  handle: (
    context: BackendContext,
    request: CallableRequest<z.output<Input>, unknown>
  ) => Promise<z.input<Output>>
): CallableDefinition<Input, Output> {
  return { contract, handle };
}

export interface DocumentChange<Data> {
  before: Data | null;
  after: Data | null;
}

/** A trigger is delivered at least once and in any order, and is retried when it throws. */
export interface TriggerDefinition<Data = unknown> {
  name: string;
  /** A document path with `{wildcards}`. */
  document: string;
  event: 'created' | 'written';
  handle(context: BackendContext, change: DocumentChange<Data>): Promise<void>;
}

export function defineTrigger<Data>(trigger: TriggerDefinition<Data>): TriggerDefinition<Data> {
  return trigger;
}

/** A job is a function of the clock and the stored data. Runs may repeat and overlap. */
export interface JobDefinition {
  name: string;
  /** A Cloud Scheduler expression, such as `every 5 minutes`. */
  schedule: string;
  run(context: BackendContext): Promise<void>;
}

export function defineJob(job: JobDefinition): JobDefinition {
  return job;
}

export interface FeatureFunctions {
  callables?: CallableDefinition[];
  triggers?: TriggerDefinition[];
  jobs?: JobDefinition[];
}
