/** WebAuthn options or a credential in its JSON form, passed unchanged between the server and the phone. */
export type WebAuthnJson = Record<string, unknown>;

export type PasskeyResult = { type: "completed"; credential: WebAuthnJson } | { type: "cancelled" };

/** `create` and `get` carry WebAuthn's names, and reject on any failure other than cancellation. */
export interface Passkeys {
  isSupported(): boolean;
  create(options: WebAuthnJson): Promise<PasskeyResult>;
  get(options: WebAuthnJson): Promise<PasskeyResult>;
}
