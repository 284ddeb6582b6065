import { firmwareTargetSchema } from "@leeway/contract/firmware";
import * as z from "zod";
import { getInstalledVersion } from "@/domain/firmware/available-updates";
import { FIRMWARE_FAILURES, type FirmwareFailure } from "@/domain/firmware/firmware-failure";
import type { ModuleInfo } from "@/domain/ports/module-link";

const jobFieldsSchema = z.object({
  id: z.string(),
  productId: z.string(),
  target: firmwareTargetSchema,
  fromVer: z.string(),
  toVer: z.string(),
});

/** "pending" covers the download. "verifying" lasts from the module's check of the image until the readback. */
export const firmwareJobSchema = z.discriminatedUnion("state", [
  jobFieldsSchema.extend({ state: z.enum(["pending", "transferring", "verifying", "done"]) }),
  jobFieldsSchema.extend({ state: z.literal("failed"), error: z.enum(FIRMWARE_FAILURES) }),
]);
export type FirmwareJob = z.infer<typeof firmwareJobSchema>;

export type JobEvent =
  | { type: "transferStarted" }
  | { type: "imageVerified" }
  | { type: "failed"; failure: FirmwareFailure }
  | { type: "versionsRead"; info: ModuleInfo };

/** After these, the app cannot know whether the module received the request to install. */
const INCONCLUSIVE_FAILURES: readonly FirmwareFailure[] = ["connection", "timeout", "interrupted", "unknown"];

function applyFailure(job: FirmwareJob, error: FirmwareFailure): FirmwareJob {
  if (job.state === "done" || job.state === "failed") return job;
  if (job.state === "verifying" && INCONCLUSIVE_FAILURES.includes(error)) return job;
  return { ...job, state: "failed", error };
}

function applyReadback(job: FirmwareJob, info: ModuleInfo): FirmwareJob {
  // A failed job counts too: a reconnection can read the old version just before the module restarts.
  if (job.state !== "verifying" && job.state !== "failed") return job;
  const isInstalled = getInstalledVersion(info, job.target) === job.toVer;
  return isInstalled ? { ...jobFieldsSchema.parse(job), state: "done" } : applyFailure(job, "notInstalled");
}

/** Returns `job` itself for an event that does not apply in its state. */
export function applyJobEvent(job: FirmwareJob, event: JobEvent): FirmwareJob {
  switch (event.type) {
    case "transferStarted":
      return job.state === "pending" ? { ...job, state: "transferring" } : job;
    case "imageVerified":
      return job.state === "transferring" ? { ...job, state: "verifying" } : job;
    case "failed":
      return applyFailure(job, event.failure);
    case "versionsRead":
      return applyReadback(job, event.info);
  }
}
