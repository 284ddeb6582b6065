import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import { getOrigin, HOST, type PortNumbers } from "./addresses";
import { type Stop, startNodeProcess } from "./child-process";

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");
const DEV_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));

/** Serves the dev entry to browsers and to the development build. */
export function startMetro(ports: PortNumbers, { isQuiet }: { isQuiet: boolean }): Promise<Stop> {
  const hostType = HOST === "localhost" ? "localhost" : "lan";
  return startNodeProcess(
    [EXPO_CLI_PATH, "start", "--port", String(ports.app), "--host", hostType],
    `${getOrigin(ports.app)}/status`,
    {
      cwd: DEV_DIRECTORY,
      stdio: ["ignore", isQuiet ? "ignore" : "inherit", "inherit"],
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_PUBLIC_API_URL: getOrigin(ports.api),
        EXPO_PUBLIC_CONTROL_URL: getOrigin(ports.control),
      },
    },
  );
}
