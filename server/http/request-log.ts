import type { MiddlewareHandler } from "hono";
import type { Logger } from "../logger";

/** Leaves out headers, bodies and query strings: they hold tokens, addresses and positions. */
export function createRequestLog(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startMs = Date.now();
    await next();
    const { method, path } = context.req;
    logger.info({ method, path, status: context.res.status, durationMs: Date.now() - startMs }, "request");
  };
}
