export type Authenticator = {
  /** Asks for Face ID or Touch ID, and falls back to the device passcode. `reason` is shown in the prompt. */
  authenticate(reason: string): Promise<'authenticated' | 'cancelled' | 'noPasscode'>;
};
