import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { onTestFinished, vi } from "vitest";
import { DEVELOPMENT_ENVIRONMENT } from "../development-environment";
import { LOOPBACK_ADDRESS } from "./loopback-server";

const LOG_TIMEOUT_MS = 50_000;

/** Runs the production entry on a free port until the current test ends. */
export function spawnServer(environment: Record<string, string>) {
  const child = spawn(process.execPath, ["--import", "tsx", "server/main.ts"], {
    env: { PATH: process.env.PATH, ...DEVELOPMENT_ENVIRONMENT, PORT: "0", ...environment },
  });
  const logLines: string[] = [];
  for (const stream of [child.stdout, child.stderr])
    createInterface(stream).on("line", (line) => logLines.push(line));
  const exitCode = once(child, "close").then(([code]) => code);
  onTestFinished(async () => {
    child.kill("SIGKILL");
    await exitCode;
  });

  function waitForLogLine(text: string) {
    return vi.waitUntil(() => {
      const matchingLine = logLines.find((line) => line.includes(text));
      if (!matchingLine && child.exitCode !== null)
        throw new Error(`the server exited:\n${logLines.join("\n")}`);
      return matchingLine;
    }, LOG_TIMEOUT_MS);
  }

  return { child, logLines, exitCode, waitForLogLine };
}

export async function startServer(environment: Record<string, string>) {
  const server = spawnServer(environment);
  const { port } = JSON.parse(await server.waitForLogLine("listening"));
  const url = `http://${LOOPBACK_ADDRESS}:${port}`;

  function sendRequest(
    method: string,
    path: string,
    { token, body }: { token?: string; body?: unknown } = {},
  ) {
    const headers = {
      "content-type": "application/json",
      authorization: `Bearer ${token}`,
      connection: "close",
    };
    return fetch(`${url}${path}`, { method, headers, body: JSON.stringify(body) });
  }

  return { ...server, url, request: sendRequest };
}
