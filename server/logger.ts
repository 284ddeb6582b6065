type LogFunction = (fields: object, message: string) => void;

/** The part of pino's interface that the API uses. */
export interface Logger {
  info: LogFunction;
  error: LogFunction;
}

/** Drizzle's wrapper errors quote the query parameters, which must not reach a log. */
export function getRootCause(error: unknown): Error & { code?: unknown } {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause === undefined ? error : getRootCause(error.cause);
}

/** An SMTP server's reply can quote the recipient, or the subject with its code. */
const ADDRESS_OR_CODE = /[\w.+'-]{1,254}@[\w.-]+|\b\d{6}\b/g;

export function describeError(error: unknown): object {
  const { name, code, stack } = getRootCause(error);
  return { name, code, stack: stack?.replace(ADDRESS_OR_CODE, "[redacted]") };
}
