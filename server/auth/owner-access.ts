import type { MiddlewareHandler } from "hono";
import type { ApiEnvironment } from "../http/router";
import type { SessionRepository } from "./repository";
import { resumeSession } from "./sessions";

export const SECURITY_SCHEME_NAME = "sessionToken";

interface OwnerAccess {
  security: Record<string, string[]>[];
  middleware: MiddlewareHandler<ApiEnvironment>;
}

/** The route options that require a session, set `userId`, and document both. */
export function describeOwnerAccess(sessions: SessionRepository): OwnerAccess {
  return {
    security: [{ [SECURITY_SCHEME_NAME]: [] }],
    async middleware(context, next) {
      const token = context.req.header("authorization")?.match(/^Bearer (.+)$/i)?.[1];
      const { userId, tokenHash } = await resumeSession(sessions, token);
      context.set("userId", userId);
      context.set("tokenHash", tokenHash);
      await next();
    },
  };
}
