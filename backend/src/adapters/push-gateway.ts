import { SECOND_MS } from '@seaglass/domain/core';
import type { PushConfig, PushData } from '@seaglass/domain/notification';

export const PUSH_TIMEOUT_MS = 10 * SECOND_MS;

export interface PushResult {
  /** The installations whose push service accepted the push in this call. */
  installationIds: string[];
  /** True when a device was not reached and a retry could reach it. */
  hasFailure: boolean;
}

export interface PushGateway {
  config: PushConfig;
  /** Sends to every device of `userId` except `excludedInstallationIds`. */
  send(
    userId: string,
    title: string,
    body: string,
    data: PushData,
    excludedInstallationIds: string[]
  ): Promise<PushResult>;
}

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
}

/** Sends to one device. It rejects on a failure that is worth a retry. */
export type PushTransport<Registration> = (
  registration: Registration,
  message: PushMessage
) => Promise<'sent' | 'unregistered'>;
