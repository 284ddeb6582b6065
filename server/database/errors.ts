import { getRootCause } from "../logger";

/** Socket errors, and the SQLSTATE codes for a lost connection, exhausted resources and a shutdown. */
const UNAVAILABLE_CODE =
  /^(ECONN[A-Z]+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|08\w{3}|53\w{3}|57P0\d|55000)$/;

/** node-postgres raises these without a code. */
const UNAVAILABLE_MESSAGE = /Connection terminated|timeout exceeded when trying to connect|not queryable/;

export function isDatabaseUnavailable(error: unknown): boolean {
  const { code, message } = getRootCause(error);
  return UNAVAILABLE_CODE.test(String(code)) || UNAVAILABLE_MESSAGE.test(message);
}
