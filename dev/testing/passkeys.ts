import { createSoftwareAuthenticator, type SoftwareAuthenticator } from "./software-authenticator";
import type { TestApi, TestOwner } from "./test-api";

export async function answerRegistrationChallenge(owner: TestOwner, authenticator: SoftwareAuthenticator) {
  const { body } = await owner.request("POST", "/auth/passkeys/registration-options");
  return authenticator.create(body);
}

export async function registerPasskey(owner: TestOwner, authenticator = createSoftwareAuthenticator()) {
  const credential = await answerRegistrationChallenge(owner, authenticator);
  return owner.request("POST", "/auth/passkeys", { credential });
}

export async function answerSignInChallenge(api: TestApi, authenticator: SoftwareAuthenticator) {
  const { body } = await api.request("POST", "/auth/passkeys/sign-in-options");
  return authenticator.get(body);
}
