import { randomUUID } from "node:crypto";
import {
  MAX_PASSKEY_COUNT,
  type NewPasskey,
  type PasskeyAttestation,
  type PasskeyRegistrationOptions,
  passkeyRegistrationOptionsSchema,
} from "@leeway/contract/passkeys";
import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type WebAuthnCredential,
} from "@simplewebauthn/server";
import { decodeAttestationObject, isoBase64URL, isoUint8Array } from "@simplewebauthn/server/helpers";
import { requireUser } from "../account/users";
import type { Config } from "../config";
import type { ApiDependencies } from "../dependencies";
import { ApiError } from "../http/api-error";
import { CHALLENGE_LIFETIME_MS, redeemChallenge, saveChallenge } from "./challenges";
import { getExpectedOrigins, getRelyingPartyId } from "./relying-party";
import type { StoredPasskey } from "./repository";

function checkPasskeyCount(passkeys: StoredPasskey[]): void {
  if (passkeys.length < MAX_PASSKEY_COUNT) return;
  throw new ApiError(
    409,
    "limit_reached",
    `You can keep up to ${MAX_PASSKEY_COUNT} passkeys. Remove one first.`,
  );
}

export async function startRegistration(
  { repositories, config }: ApiDependencies,
  userId: string,
): Promise<PasskeyRegistrationOptions> {
  const user = await requireUser(repositories.users, userId);
  const passkeys = await repositories.passkeys.list(userId);
  checkPasskeyCount(passkeys);
  const options = await generateRegistrationOptions({
    rpName: "Leeway",
    rpID: getRelyingPartyId(config),
    userID: isoUint8Array.fromUTF8String(userId),
    userName: user.email,
    userDisplayName: user.displayName || user.email,
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: "required", userVerification: "required" },
  });
  await saveChallenge(repositories.passkeys, options.challenge, userId);
  return passkeyRegistrationOptionsSchema.parse(options);
}

/** The options request no certificates, and verifying one would fetch the revocation URL that the client wrote into it. */
function isWithoutCertificates({ response }: PasskeyAttestation): boolean {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject));
  const format = attestation.get("fmt");
  return format === "none" || (format === "packed" && !attestation.get("attStmt").get("x5c"));
}

/** Resolves to undefined for an invalid attestation. */
async function verifyAttestation(
  config: Config,
  attestation: PasskeyAttestation,
  expectedChallenge: string,
): Promise<WebAuthnCredential | undefined> {
  try {
    if (!isWithoutCertificates(attestation)) return undefined;
    const { registrationInfo } = await verifyRegistrationResponse({
      response: { ...attestation, clientExtensionResults: {} },
      expectedChallenge,
      expectedOrigin: getExpectedOrigins(config),
      expectedRPID: getRelyingPartyId(config),
    });
    return registrationInfo?.credential.id === attestation.id ? registrationInfo.credential : undefined;
  } catch {
    return undefined;
  }
}

export async function finishRegistration(
  { repositories: { passkeys }, config }: ApiDependencies,
  userId: string,
  { name, credential: attestation }: NewPasskey,
): Promise<StoredPasskey> {
  const challenge = await redeemChallenge(passkeys, attestation.response.clientDataJSON, userId);
  const credential = await verifyAttestation(config, attestation, challenge);
  if (!credential)
    throw new ApiError(400, "passkey_rejected", "The passkey could not be verified. Try again.");

  const passkey = {
    id: randomUUID(),
    userId,
    name,
    credentialId: credential.id,
    publicKey: credential.publicKey,
    signatureCount: credential.counter,
    createdAt: new Date().toISOString(),
    lastUsedAt: null,
  };
  if (await passkeys.insert(passkey, MAX_PASSKEY_COUNT)) return passkey;
  checkPasskeyCount(await passkeys.list(userId));
  throw new ApiError(409, "duplicate_passkey", "This passkey is already added.");
}
