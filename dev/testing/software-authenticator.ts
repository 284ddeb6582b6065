import { createHash, generateKeyPairSync, type KeyObject, randomBytes, sign } from "node:crypto";
import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyRegistrationOptions,
  PasskeySignInOptions,
} from "@leeway/contract/passkeys";
import { isoCBOR } from "@simplewebauthn/server/helpers";
import { DEVELOPMENT_ENVIRONMENT } from "../development-environment";

const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const ATTESTED_CREDENTIAL_FLAG = 0x40;

export interface SoftwareAuthenticator {
  origin: string;
  isUserVerified: boolean;
  /** Stays at 0 unless a test sets it, as with the synced passkeys of iOS and Android. */
  signatureCount: number;
  create(options: PasskeyRegistrationOptions): Promise<PasskeyAttestation>;
  get(options: PasskeySignInOptions): Promise<PasskeyAssertion>;
}

function hashBytes(value: string | Uint8Array): Buffer {
  return createHash("sha256").update(value).digest();
}

/** Encodes a P-256 key as a COSE key for ES256. */
function encodePublicKey(publicKey: KeyObject): Uint8Array {
  const { x = "", y = "" } = publicKey.export({ format: "jwk" });
  const decodeCoordinate = (coordinate: string) => Uint8Array.from(Buffer.from(coordinate, "base64url"));
  return isoCBOR.encode(
    new Map<number, number | Uint8Array>([
      [1, 2], // Key type: EC2
      [3, -7], // Algorithm: ES256
      [-1, 1], // Curve: P-256
      [-2, decodeCoordinate(x)],
      [-3, decodeCoordinate(y)],
    ]),
  );
}

/** A WebAuthn client and authenticator that holds one discoverable credential. */
export function createSoftwareAuthenticator(
  origin = DEVELOPMENT_ENVIRONMENT.PUBLIC_URL,
): SoftwareAuthenticator {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const credentialId = randomBytes(16);
  const id = credentialId.toString("base64url");

  function buildClientData(type: string, challenge: string): Buffer {
    return Buffer.from(JSON.stringify({ type, challenge, origin: authenticator.origin }));
  }

  function buildAuthenticatorData(relyingPartyId: string, extraFlags = 0): Buffer {
    const flagsAndCount = Buffer.alloc(5);
    flagsAndCount.writeUInt8(
      USER_PRESENT_FLAG | (authenticator.isUserVerified ? USER_VERIFIED_FLAG : 0) | extraFlags,
    );
    flagsAndCount.writeUInt32BE(authenticator.signatureCount, 1);
    return Buffer.concat([hashBytes(relyingPartyId), flagsAndCount]);
  }

  const authenticator: SoftwareAuthenticator = {
    origin,
    isUserVerified: true,
    signatureCount: 0,

    async create({ rp, challenge }) {
      const aaguid = Buffer.alloc(16);
      const authenticatorData = Buffer.concat([
        buildAuthenticatorData(rp.id, ATTESTED_CREDENTIAL_FLAG),
        aaguid,
        Buffer.from([0, credentialId.length]),
        credentialId,
        encodePublicKey(publicKey),
      ]);
      const attestationObject = isoCBOR.encode(
        new Map<string, string | Uint8Array | Map<string, string>>([
          ["fmt", "none"],
          ["attStmt", new Map()],
          ["authData", Uint8Array.from(authenticatorData)],
        ]),
      );
      const response = {
        clientDataJSON: buildClientData("webauthn.create", challenge).toString("base64url"),
        attestationObject: Buffer.from(attestationObject).toString("base64url"),
      };
      return { id, rawId: id, type: "public-key", response };
    },

    async get({ rpId, challenge }) {
      const clientData = buildClientData("webauthn.get", challenge);
      const authenticatorData = buildAuthenticatorData(rpId);
      const signature = sign("sha256", Buffer.concat([authenticatorData, hashBytes(clientData)]), privateKey);
      const response = {
        clientDataJSON: clientData.toString("base64url"),
        authenticatorData: authenticatorData.toString("base64url"),
        signature: signature.toString("base64url"),
      };
      return { id, rawId: id, type: "public-key", response };
    },
  };
  return authenticator;
}
