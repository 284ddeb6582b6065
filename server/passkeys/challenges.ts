import { decodeClientDataJSON } from "@simplewebauthn/server/helpers";
import { ApiError } from "../http/api-error";
import { computeSha256 } from "../sha256";
import type { PasskeyRepository } from "./repository";

export const CHALLENGE_LIFETIME_MS = 5 * 60_000;

/** `userId` is the registering user, or null for a sign-in. */
export function saveChallenge(
  passkeys: PasskeyRepository,
  challenge: string,
  userId: string | null,
): Promise<void> {
  const expiresAt = new Date(Date.now() + CHALLENGE_LIFETIME_MS).toISOString();
  return passkeys.insertChallenge({ challengeHash: computeSha256(challenge), userId, expiresAt });
}

function readChallenge(clientDataJson: string): string {
  try {
    return String(decodeClientDataJSON(clientDataJson).challenge);
  } catch {
    throw new ApiError(400, "invalid_input", "clientDataJSON: expected a JSON object in base64url");
  }
}

/** Consumes and returns the challenge that `clientDataJson` answers. Throws a 400 error unless it was saved for `userId`. */
export async function redeemChallenge(
  passkeys: PasskeyRepository,
  clientDataJson: string,
  userId: string | null,
): Promise<string> {
  const challenge = readChallenge(clientDataJson);
  const stored = await passkeys.deleteChallenge(computeSha256(challenge));
  if (stored?.userId !== userId || Date.parse(stored.expiresAt) <= Date.now()) {
    throw new ApiError(400, "challenge_expired", "The passkey request has expired. Try again.");
  }
  return challenge;
}
