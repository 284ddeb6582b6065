import { describe, expect, it, vi } from "vitest";
import { createTaskQueue, createTaskScheduler } from "../task-queue";

describe("createTaskQueue", () => {
  it("starts a task only after the previous one has settled", async () => {
    const enqueueTask = createTaskQueue();
    const finishedNames = [];

    enqueueTask(() => new Promise((resolve) => setTimeout(resolve)).then(() => finishedNames.push("slow")));
    await enqueueTask(async () => finishedNames.push("fast"));

    expect(finishedNames).toEqual(["slow", "fast"]);
  });

  it("runs a task after a rejected one", async () => {
    const enqueueTask = createTaskQueue();

    enqueueTask(() => Promise.reject(new Error("first task failed")));

    expect(await enqueueTask(async () => "second")).toBe("second");
  });
});

describe("createTaskScheduler", () => {
  it("merges the calls that precede a run", async () => {
    const task = vi.fn(async () => {});
    const { scheduleRun } = createTaskScheduler(task);

    await Promise.all([scheduleRun(), scheduleRun(), scheduleRun()]);

    expect(task).toHaveBeenCalledTimes(1);
  });

  it("runs again for a call during a run", async () => {
    const task = vi.fn(async () => {});
    const { scheduleRun } = createTaskScheduler(task);
    const secondRun = new Promise((resolve) =>
      task.mockImplementationOnce(async () => resolve(scheduleRun())),
    );

    await Promise.all([scheduleRun(), secondRun]);

    expect(task).toHaveBeenCalledTimes(2);
  });
});
