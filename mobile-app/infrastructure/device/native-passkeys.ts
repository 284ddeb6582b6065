import { create, get, isSupported } from "react-native-passkeys";
import type { PasskeyResult, Passkeys, WebAuthnJson } from "@/domain/ports/passkeys";

/** Android's message, the code of iOS's UserCancelledException, and WebAuthn's own name for a dismissed prompt. */
const CANCELLATION_PATTERN = /UserCancelled|ERR_USER_CANCELLED|NotAllowedError/;

export function createNativePasskeys(): Passkeys {
  return {
    isSupported,
    create: (options) => convertToPasskeyResult(create(options as Parameters<typeof create>[0])),
    get: (options) => convertToPasskeyResult(get(options as Parameters<typeof get>[0])),
  };
}

async function convertToPasskeyResult(ceremony: Promise<object | null>): Promise<PasskeyResult> {
  try {
    const credential = await ceremony;
    return credential ? { type: "completed", credential: convertToJson(credential) } : { type: "cancelled" };
  } catch (error) {
    if (isCancellation(error)) return { type: "cancelled" };
    throw error;
  }
}

/** Drops the library's `getPublicKey` method, and the nulls that the native modules send for absent fields. */
function convertToJson(credential: object): WebAuthnJson {
  return JSON.parse(JSON.stringify(credential, (_key, value) => value ?? undefined));
}

function isCancellation(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = "code" in error ? error.code : "";
  return CANCELLATION_PATTERN.test(`${error.name} ${code} ${error.message}`);
}
