import { compareVersions } from "compare-versions";
import * as z from "zod";
import { idSchema, timestampSchema, versionSchema } from "./fields";

export const firmwareTargetSchema = z.enum(["control", "module"]);

/** `GET /firmware/latest?model=` lists at most one per target. `GET /firmware/images/:id` returns the bytes. */
export const firmwareReleaseSchema = z.object({
  id: idSchema,
  target: firmwareTargetSchema,
  version: versionSchema,
  /** The outboard models that the image fits. */
  models: z.array(z.string()),
  /** Plain text, one change per line. */
  releaseNotes: z.string(),
  /** Of the image, in lower-case hexadecimal. */
  sha256: z.string(),
  sizeBytes: z.int(),
  publishedAt: timestampSchema,
});
export type FirmwareRelease = z.infer<typeof firmwareReleaseSchema>;

/** Compares numerically: 2.10.0 is newer than 2.9.0. */
export function isNewerVersion(version: string, otherVersion: string): boolean {
  return compareVersions(version, otherVersion) > 0;
}
