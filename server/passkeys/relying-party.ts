import type { Config } from "../config";

export function getRelyingPartyId({ PUBLIC_URL }: Config): string {
  return new URL(PUBLIC_URL).hostname;
}

function getAndroidOrigin(fingerprint: string): string {
  return `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(":", ""), "hex").toString("base64url")}`;
}

/** iOS reports the relying party's HTTPS origin without a port, and Android the hash of the signing certificate. */
export function getExpectedOrigins(config: Config): string[] {
  return [
    new URL(config.PUBLIC_URL).origin,
    `https://${getRelyingPartyId(config)}`,
    ...config.WEB_ORIGINS,
    ...config.ANDROID_CERTIFICATE_FINGERPRINTS.map(getAndroidOrigin),
  ];
}
