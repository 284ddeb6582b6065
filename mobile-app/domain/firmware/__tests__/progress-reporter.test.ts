import { expect, it, vi } from "vitest";
import { createProgressReporter } from "@/domain/firmware/progress-reporter";

vi.useFakeTimers();

it("estimates the remaining time from the mean rate", () => {
  const onProgress = vi.fn();
  const reportByteCount = createProgressReporter(1_000, onProgress);

  vi.advanceTimersByTime(4_000);
  reportByteCount(400);

  expect(onProgress).toHaveBeenCalledExactlyOnceWith({ progressPct: 40, remainingMs: 6_000 });
});

it("reports nothing while no byte has been acknowledged", () => {
  const onProgress = vi.fn();
  const reportByteCount = createProgressReporter(1_000, onProgress);

  vi.advanceTimersByTime(4_000);
  reportByteCount(0);

  expect(onProgress).not.toHaveBeenCalled();
});
