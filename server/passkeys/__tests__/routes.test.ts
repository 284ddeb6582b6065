import { MAX_PASSKEY_COUNT } from "@leeway/contract/passkeys";
import { isoBase64URL, isoCBOR } from "@simplewebauthn/server/helpers";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import {
  answerRegistrationChallenge,
  answerSignInChallenge,
  registerPasskey,
} from "../../../dev/testing/passkeys";
import {
  createSoftwareAuthenticator,
  type SoftwareAuthenticator,
} from "../../../dev/testing/software-authenticator";
import { describeApi, type TestOwner } from "../../../dev/testing/test-api";

const ENVIRONMENT = {
  WEB_ORIGINS: "http://localhost:8081",
  ANDROID_PACKAGE: "com.leeway.app",
  ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill("FF").join(":"),
};
const ANDROID_ORIGIN = `android:apk-key-hash:${"_".repeat(42)}8`;

afterEach(() => vi.useRealTimers());

describeApi("passkey registration", (api) => {
  let owner: TestOwner;
  beforeEach(async () => {
    owner = await api.signIn();
  });

  it("lists an added passkey without its key", async () => {
    const credential = await answerRegistrationChallenge(owner, createSoftwareAuthenticator());

    await owner.request("POST", "/auth/passkeys", { name: "iPhone", credential });

    expect((await owner.request("GET", "/auth/passkeys")).body).toEqual([
      { id: expect.any(String), name: "iPhone", createdAt: expect.any(String), lastUsedAt: null },
    ]);
  });

  it("excludes the account's credentials from a new registration", async () => {
    const credential = await answerRegistrationChallenge(owner, createSoftwareAuthenticator());
    await owner.request("POST", "/auth/passkeys", { credential });

    const { body } = await owner.request("POST", "/auth/passkeys/registration-options");

    expect(body.excludeCredentials).toEqual([{ type: "public-key", id: credential.id }]);
  });

  it("refuses a challenge that was issued to another user", async () => {
    const otherUser = await api.signIn("other@example.com");
    const credential = await answerRegistrationChallenge(otherUser, createSoftwareAuthenticator());

    expect((await owner.request("POST", "/auth/passkeys", { credential })).body.code).toBe(
      "challenge_expired",
    );
  });

  it("refuses a credential that another user has added", async () => {
    const authenticator = createSoftwareAuthenticator();
    await registerPasskey(await api.signIn("other@example.com"), authenticator);

    expect((await registerPasskey(owner, authenticator)).status).toBe(409);
  });

  it("refuses an unexpected origin", async () => {
    const { body } = await registerPasskey(owner, createSoftwareAuthenticator("https://other.example"));

    expect(body.code).toBe("passkey_rejected");
  });

  it("refuses an attestation with certificates", async () => {
    const credential = await answerRegistrationChallenge(owner, createSoftwareAuthenticator());
    const attestation = isoCBOR.decodeFirst(isoBase64URL.toBuffer(credential.response.attestationObject));
    attestation.set("fmt", "packed").set("attStmt", new Map([["x5c", [new Uint8Array(8)]]]));
    credential.response.attestationObject = isoBase64URL.fromBuffer(isoCBOR.encode(attestation));

    expect((await owner.request("POST", "/auth/passkeys", { credential })).body.code).toBe(
      "passkey_rejected",
    );
  });

  it("names the limit before the phone creates one passkey too many", async () => {
    for (let index = 0; index < MAX_PASSKEY_COUNT; index++) await registerPasskey(owner);

    const { body } = await owner.request("POST", "/auth/passkeys/registration-options");

    expect(body.message).toBe("You can keep up to 20 passkeys. Remove one first.");
  });

  it("holds the limit against concurrent registrations", async () => {
    const credentials = [];
    while (credentials.length < MAX_PASSKEY_COUNT + 5)
      credentials.push(await answerRegistrationChallenge(owner, createSoftwareAuthenticator()));

    await Promise.all(
      credentials.map((credential) => owner.request("POST", "/auth/passkeys", { credential })),
    );

    expect((await owner.request("GET", "/auth/passkeys")).body).toHaveLength(MAX_PASSKEY_COUNT);
  });
});

describeApi(
  "passkey sign-in",
  (api) => {
    let owner: TestOwner;
    let authenticator: SoftwareAuthenticator;
    let passkeyId: string;
    const postCredential = (credential) =>
      api.request("POST", "/auth/passkeys/sign-in", { body: { credential } });
    const signInWithPasskey = async () => postCredential(await answerSignInChallenge(api, authenticator));

    beforeEach(async () => {
      owner = await api.signIn();
      authenticator = createSoftwareAuthenticator();
      passkeyId = (await registerPasskey(owner, authenticator)).body.id;
    });

    it.each(["http://localhost:3000", "https://localhost", "http://localhost:8081", ANDROID_ORIGIN])(
      "returns the owner's session to origin %s",
      async (origin) => {
        authenticator.origin = origin;

        const { token } = (await signInWithPasskey()).body;

        expect((await api.request("GET", "/account", { token })).body.id).toBe(owner.user.id);
      },
    );

    it("records the last use", async () => {
      await signInWithPasskey();

      expect((await owner.request("GET", "/auth/passkeys")).body[0].lastUsedAt).toEqual(expect.any(String));
    });

    it("works while the limits on e-mail codes block the address", async () => {
      const { email } = owner.user;
      for (let index = 0; index < 5; index++) await api.requestCode(email);
      for (let index = 0; index < 21; index++) {
        await api.request("POST", "/auth/verify", { body: { email, code: "000000" } });
      }

      expect((await signInWithPasskey()).status).toBe(200);
    });

    it("accepts a challenge once, also from concurrent requests", async () => {
      const credential = await answerSignInChallenge(api, authenticator);

      const responses = await Promise.all([credential, credential, credential].map(postCredential));

      expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
    });

    it("refuses a challenge after 5 minutes", async () => {
      const credential = await answerSignInChallenge(api, authenticator);
      vi.setSystemTime(Date.now() + 5 * 60_000);

      expect(await postCredential(credential)).toMatchObject({
        status: 400,
        body: { code: "challenge_expired" },
      });
    });

    it("refuses a registration challenge", async () => {
      const { challenge } = (await owner.request("POST", "/auth/passkeys/registration-options")).body;

      const { body } = await postCredential(await authenticator.get({ challenge, rpId: "localhost" }));

      expect(body.code).toBe("challenge_expired");
    });

    it("refuses a signature from another key", async () => {
      const { id } = await answerSignInChallenge(api, authenticator);
      const credential = await answerSignInChallenge(api, createSoftwareAuthenticator());

      const response = await postCredential({ ...credential, id, rawId: id });

      expect(response).toMatchObject({ status: 400, body: { code: "passkey_rejected" } });
    });

    it("refuses an unexpected origin", async () => {
      authenticator.origin = "https://other.example";

      expect((await signInWithPasskey()).body.code).toBe("passkey_rejected");
    });

    it("refuses a user that the phone has not verified", async () => {
      authenticator.isUserVerified = false;

      expect((await signInWithPasskey()).body.code).toBe("passkey_rejected");
    });

    it("refuses a signature count that has not increased", async () => {
      authenticator.signatureCount = 7;
      await signInWithPasskey();

      expect((await signInWithPasskey()).body.code).toBe("passkey_rejected");
    });

    it("refuses a removed passkey", async () => {
      await owner.request("DELETE", `/auth/passkeys/${passkeyId}`);

      expect(await signInWithPasskey()).toMatchObject({ status: 400, body: { code: "unknown_passkey" } });
    });
  },
  ENVIRONMENT,
);
