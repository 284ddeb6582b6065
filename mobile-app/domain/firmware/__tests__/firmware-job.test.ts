import { expect, it } from "vitest";
import { applyJobEvent } from "@/domain/firmware/firmware-job";

const JOB = { id: "job", productId: "outboard", target: "control", fromVer: "2.3.1", toVer: "2.4.0" };
const NEW_VERSION_READ = {
  type: "versionsRead",
  info: { moduleId: "LL-1", controlFw: "2.4.0", moduleFw: "1.8.2" },
};

it.each(["connection", "timeout", "interrupted", "unknown"])(
  "keeps a job verifying after the failure %s",
  (failure) => {
    expect(applyJobEvent({ ...JOB, state: "verifying" }, { type: "failed", failure }).state).toBe(
      "verifying",
    );
  },
);

it.each(["throttle", "imageRejected", "cancelled"])(
  "fails a verifying job when %s prevents the installation",
  (failure) => {
    expect(applyJobEvent({ ...JOB, state: "verifying" }, { type: "failed", failure })).toMatchObject({
      state: "failed",
      error: failure,
    });
  },
);

it("keeps the first failure of a job", () => {
  const job = { ...JOB, state: "failed", error: "throttle" };

  expect(applyJobEvent(job, { type: "failed", failure: "interrupted" })).toBe(job);
});

it("ignores a readback before the transfer", () => {
  expect(applyJobEvent({ ...JOB, state: "pending" }, NEW_VERSION_READ).state).toBe("pending");
});

it("completes a failed job when a later readback has the new version", () => {
  expect(applyJobEvent({ ...JOB, state: "failed", error: "notInstalled" }, NEW_VERSION_READ)).toEqual({
    ...JOB,
    state: "done",
  });
});
