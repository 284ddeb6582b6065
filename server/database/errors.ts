import { getRootCause } from "../logger";

/** Socket errors, and the SQLSTATE codes for a lost connection, exhausted resources, a shutdown and a failover. */
const UNAVAILABLE_CODE =
  /^(ECONN[A-Z]+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|08\w{3}|53\w{3}|57P0\d|55000|25006)$/;

/** node-postgres raises these without a code. */
const UNAVAILABLE_MESSAGE = /Connection terminated|timeout exceeded when trying to connect|not queryable/;

const FOREIGN_KEY_VIOLATION_CODE = "23503";
const INVALID_TIMESTAMP_CODE = /^2200[789]$/;

export function isDatabaseUnavailable(error: unknown): boolean {
  const { code, message } = getRootCause(error);
  return UNAVAILABLE_CODE.test(String(code)) || UNAVAILABLE_MESSAGE.test(message);
}

/** A write referred to a user that a concurrent request has deleted. */
export function isUserDeleted(error: unknown): boolean {
  const { code, message } = getRootCause(error);
  return code === FOREIGN_KEY_VIOLATION_CODE && message.includes("_users_id_fk");
}

export function isTimestampOutOfRange(error: unknown): boolean {
  return INVALID_TIMESTAMP_CODE.test(String(getRootCause(error).code));
}
