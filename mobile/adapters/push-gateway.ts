import type { PushData, PushRegistration } from '@seaglass/domain/notification';

export type PushPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  /** Shows the system's prompt. A browser allows it only directly after a click. */
  requestPermission(): Promise<PushPermission>;
  /** Returns this installation's token. Only a browser uses `webPushPublicKey`. */
  register(webPushPublicKey: string | null): Promise<PushRegistration>;
  /** Invalidates the token on the device, and removes the pushes that it shows. */
  unregister(): Promise<void>;
  /** Also reports, once, a tap from before the subscription, such as one that launched the app. */
  subscribeToTaps(listener: (data: PushData) => void): () => void;
}
