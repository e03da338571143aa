import type { AppError, Contract } from '@seaglass/domain/core';
import type { z } from 'zod/v3';

export type FilterOperator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';

export interface QuerySpec {
  path: string;
  where?: [field: string, operator: FilterOperator, value: unknown][];
  orderBy?: [field: string, direction: 'asc' | 'desc'][];
  /** One value per `orderBy` field. */
  startAfter?: unknown[];
  limit?: number;
}

export interface Observer<Data> {
  /** Receives only data that the server has confirmed. */
  onData(data: Data): void;
  /** After `unavailable` the subscription continues. Any other reason ends it. */
  onError(error: AppError): void;
}

export type Unsubscribe = () => void;

export type CallFunction = <Input extends z.ZodTypeAny, Output extends z.ZodTypeAny>(
  contract: Contract<Input, Output>,
  input: z.input<Input>
) => Promise<z.output<Output>>;

/** Firestore and the callables, as the services use them. Every failure is an `AppError`. */
export interface ServerClient {
  call: CallFunction;
  getDocument<Data>(path: string): Promise<Data | null>;
  getQuery<Data>(spec: QuerySpec): Promise<Data[]>;
  countQuery(spec: QuerySpec): Promise<number>;
  subscribeToDocument<Data>(path: string, observer: Observer<Data | null>): Unsubscribe;
  subscribeToQuery<Data>(spec: QuerySpec, observer: Observer<Data[]>): Unsubscribe;
  /** A write settles only when the server has answered, so it stays pending while offline. */
  setDocument(path: string, data: object): Promise<void>;
  updateDocument(path: string, fields: object): Promise<void>;
  deleteDocument(path: string): Promise<void>;
}
