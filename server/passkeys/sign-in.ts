import type { Session } from "@leeway/contract/auth";
import {
  type PasskeyAssertion,
  type PasskeySignInOptions,
  passkeySignInOptionsSchema,
} from "@leeway/contract/passkeys";
import { generateAuthenticationOptions, verifyAuthenticationResponse } from "@simplewebauthn/server";
import { startSession } from "../auth/sessions";
import type { ApiDependencies } from "../dependencies";
import { ApiError } from "../http/api-error";
import { CHALLENGE_LIFETIME_MS, redeemChallenge, saveChallenge } from "./challenges";
import { getExpectedOrigins, getRelyingPartyId } from "./relying-party";

/** The options name no credential, so the phone offers every passkey that it holds for Leeway. */
export async function startSignIn({ repositories, config }: ApiDependencies): Promise<PasskeySignInOptions> {
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(config),
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: "required",
  });
  await saveChallenge(repositories.passkeys, options.challenge, null);
  return passkeySignInOptionsSchema.parse(options);
}

/** Refuses with 400, because 401 tells the app that its session has ended. */
export async function finishSignIn(
  { repositories: { passkeys, users, sessions }, config }: ApiDependencies,
  assertion: PasskeyAssertion,
): Promise<Session> {
  const expectedChallenge = await redeemChallenge(passkeys, assertion.response.clientDataJSON, null);
  const passkey = await passkeys.findByCredentialId(assertion.id);
  const user = passkey && (await users.find(passkey.userId));
  if (!passkey || !user) {
    throw new ApiError(
      400,
      "unknown_passkey",
      "This passkey is not linked to an account. Sign in with an e-mail code.",
    );
  }

  const verification = await verifyAuthenticationResponse({
    response: { ...assertion, clientExtensionResults: {} },
    expectedChallenge,
    expectedOrigin: getExpectedOrigins(config),
    expectedRPID: getRelyingPartyId(config),
    credential: { id: passkey.credentialId, publicKey: passkey.publicKey, counter: passkey.signatureCount },
  }).catch(() => undefined);
  if (!verification?.verified) {
    throw new ApiError(
      400,
      "passkey_rejected",
      "The passkey could not be verified. Try again, or use an e-mail code.",
    );
  }

  const signatureCount = verification.authenticationInfo.newCounter;
  await passkeys.recordUse(passkey.id, { signatureCount, lastUsedAt: new Date().toISOString() });
  return startSession(sessions, user);
}
