import { randomUUID } from "node:crypto";
import { OUTBOARD_MODELS } from "@leeway/contract/catalog";
import { createTextSchema, versionSchema } from "@leeway/contract/fields";
import { type FirmwareRelease, firmwareTargetSchema } from "@leeway/contract/firmware";
import { LIMITS } from "@leeway/contract/limits";
import { compareVersions } from "compare-versions";
import * as z from "zod";
import { computeSha256 } from "../sha256";
import type { FirmwareRepository } from "./repository";

export interface FirmwareUpload {
  target: string;
  version: string;
  models: string[];
  releaseNotes: string;
  image: Uint8Array<ArrayBuffer>;
  /** The checksum from the firmware build, in hexadecimal. */
  expectedSha256?: string;
}

const metadataSchema = z.object({
  target: firmwareTargetSchema,
  version: versionSchema,
  models: z.array(z.enum(OUTBOARD_MODELS.map(({ model }) => model))).min(1),
  releaseNotes: createTextSchema(LIMITS.messageLength, "Enter the release notes."),
});

export function checkImageSize(sizeBytes: number): void {
  if (sizeBytes > 0 && sizeBytes <= LIMITS.firmwareImageBytes) return;
  throw new Error(
    `the image has ${sizeBytes} bytes; expected 1 byte to ${LIMITS.firmwareImageBytes / 2 ** 20} MB`,
  );
}

function buildRelease({ image, expectedSha256, ...metadata }: FirmwareUpload): FirmwareRelease {
  const result = metadataSchema.safeParse(metadata);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  checkImageSize(image.length);
  const sha256 = computeSha256(image);
  if (expectedSha256 !== undefined && expectedSha256.toLowerCase() !== sha256) {
    throw new Error(`the image has SHA-256 ${sha256}; expected ${expectedSha256}`);
  }
  return {
    ...result.data,
    id: randomUUID(),
    sha256,
    sizeBytes: image.length,
    publishedAt: new Date().toISOString(),
  };
}

/** Stores a release. Repeating an upload returns the stored release; a published version never changes. */
export async function publishFirmware(
  firmware: FirmwareRepository,
  upload: FirmwareUpload,
): Promise<FirmwareRelease> {
  const release = buildRelease(upload);
  const published = (await firmware.list()).find(
    ({ target, version, models }) =>
      target === release.target &&
      compareVersions(version, release.version) === 0 &&
      models.some((model) => release.models.includes(model)),
  );
  if (!published) {
    await firmware.insert(release, upload.image);
    return release;
  }

  const isRepetition =
    published.sha256 === release.sha256 &&
    published.releaseNotes === release.releaseNotes &&
    release.models.every((model) => published.models.includes(model));
  if (isRepetition) return published;
  throw new Error(
    `${published.target} ${published.version} is already published for ${published.models.join(", ")} with another image, other notes or other models`,
  );
}
