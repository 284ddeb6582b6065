import * as z from "zod";
import { idSchema, nameSchema, timestampSchema } from "./fields";

export const MAX_PASSKEY_COUNT = 20;

export const passkeySchema = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

// The remaining shapes are the parts of WebAuthn's JSON serialization that Leeway uses.

const credentialTypeSchema = z.literal("public-key");
const base64UrlSchema = z.string().regex(/^[\w-]+={0,2}$/, "expected base64url");

/** The response of `POST /auth/passkeys/registration-options`; the input of the platform's `create`. */
export const passkeyRegistrationOptionsSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: credentialTypeSchema, alg: z.number() })),
  timeout: z.number(),
  attestation: z.literal("none"),
  excludeCredentials: z.array(z.object({ type: credentialTypeSchema, id: z.string() })),
  authenticatorSelection: z.object({
    residentKey: z.literal("required"),
    requireResidentKey: z.boolean(),
    userVerification: z.literal("required"),
  }),
});
export type PasskeyRegistrationOptions = z.infer<typeof passkeyRegistrationOptionsSchema>;

/** The response of `POST /auth/passkeys/sign-in-options`; the input of the platform's `get`. */
export const passkeySignInOptionsSchema = z.object({
  challenge: z.string(),
  rpId: z.string(),
  timeout: z.number(),
  userVerification: z.literal("required"),
});
export type PasskeySignInOptions = z.infer<typeof passkeySignInOptionsSchema>;

const credentialSchema = z.object({
  id: base64UrlSchema,
  rawId: base64UrlSchema,
  type: credentialTypeSchema,
});

/** The result of the platform's `create`. */
const passkeyAttestationSchema = credentialSchema.extend({
  response: z.object({ clientDataJSON: base64UrlSchema, attestationObject: base64UrlSchema }),
});
export type PasskeyAttestation = z.infer<typeof passkeyAttestationSchema>;

/** The result of the platform's `get`. */
const passkeyAssertionSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: base64UrlSchema,
    authenticatorData: base64UrlSchema,
    signature: base64UrlSchema,
  }),
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;

/** The body of `POST /auth/passkeys`, which answers with the `Passkey`. `name` labels it in the list. */
export const newPasskeySchema = z.object({
  name: nameSchema.default("Passkey"),
  credential: passkeyAttestationSchema,
});
export type NewPasskey = z.infer<typeof newPasskeySchema>;

/** The body of `POST /auth/passkeys/sign-in`, which answers with a `Session`. */
export const passkeySignInSchema = z.object({ credential: passkeyAssertionSchema });
