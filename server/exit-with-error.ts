import { isDatabaseUnavailable } from "./database/errors";
import { getRootCause } from "./logger";

/** Ends a process entry with a message for the operator. */
export function exitWithError(error: unknown): never {
  const { message, code } = getRootCause(error);
  const prefix = isDatabaseUnavailable(error) ? "Cannot reach PostgreSQL at DATABASE_URL: " : "";
  console.error(`${prefix}${message || code}`);
  process.exit(1);
}
