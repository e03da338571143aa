/** `unavailable`: the phone has neither biometrics nor a passcode. */
export type AuthenticationResult = 'succeeded' | 'failed' | 'unavailable';

export interface Biometrics {
  /** Shows the system prompt, which falls back to the device passcode. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
