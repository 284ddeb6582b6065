import { type SpawnOptions, spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

export type Stop = () => Promise<void>;

async function isServing(url: string): Promise<boolean> {
  const response = await fetch(url).catch(() => null);
  return response?.ok ?? false;
}

/** Starts a Node program and resolves once `readyUrl` answers. */
export async function startNodeProcess(
  nodeArguments: string[],
  readyUrl: string,
  options: SpawnOptions,
): Promise<Stop> {
  if (await isServing(readyUrl))
    throw new Error(`Another process already serves ${readyUrl}. Stop it first.`);
  const child = spawn(process.execPath, nodeArguments, options);
  const exit = once(child, "exit");
  process.once("exit", () => child.kill());

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await isServing(readyUrl))) {
    if (child.exitCode !== null)
      throw new Error(`${nodeArguments.join(" ")} exited with code ${child.exitCode}`);
    if (Date.now() > deadlineMs) throw new Error(`${readyUrl} did not answer within ${START_TIMEOUT_MS} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
  return async () => {
    child.kill();
    await exit;
  };
}
