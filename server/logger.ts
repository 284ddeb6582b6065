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

export function describeError(error: unknown): object {
  const { name, code, stack } = getRootCause(error);
  return { name, code, stack };
}
