import { codeRequestSchema, codeVerificationSchema, sessionSchema } from "@leeway/contract/auth";
import { findOrCreateUser } from "../account/users";
import type { ApiDependencies } from "../dependencies";
import { getClientIp } from "../http/client-ip";
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
  ERROR_RESPONSES,
  type Router,
} from "../http/router";
import { describeOwnerAccess } from "./owner-access";
import { startSession } from "./sessions";
import { redeemSignInCode, sendSignInCode } from "./sign-in-codes";

export function createAuthRoutes(dependencies: ApiDependencies): Router {
  const { repositories, rateLimiters, config } = dependencies;
  const router = createRouter();

  router.openapi(
    {
      method: "post",
      path: "/auth/code",
      summary: "Mail a one-time code",
      request: { body: describeJsonBody(codeRequestSchema) },
      responses: {
        204: { description: "Sent, whether or not the address has an account" },
        ...ERROR_RESPONSES,
      },
    },
    async (context) => {
      await rateLimiters.codeRequestsPerIp.consume(getClientIp(context, config.TRUSTED_PROXY_COUNT));
      await sendSignInCode(dependencies, context.req.valid("json").email);
      return context.body(null, 204);
    },
  );

  router.openapi(
    {
      method: "post",
      path: "/auth/verify",
      summary: "Exchange a code for a session; creates the account on first use",
      request: { body: describeJsonBody(codeVerificationSchema) },
      responses: { 200: describeJsonResponse(sessionSchema, "The new session"), ...ERROR_RESPONSES },
    },
    async (context) => {
      const { email, code } = context.req.valid("json");
      await rateLimiters.codeRequestsPerIp.consume(getClientIp(context, config.TRUSTED_PROXY_COUNT));
      await redeemSignInCode(dependencies, email, code);
      const user = await findOrCreateUser(repositories.users, email);
      return context.json(await startSession(repositories.sessions, user), 200);
    },
  );

  router.openapi(
    {
      ...describeOwnerAccess(repositories.sessions),
      method: "post",
      path: "/auth/sign-out",
      summary: "Revoke the session",
      responses: { 204: { description: "Revoked" }, ...ERROR_RESPONSES },
    },
    async (context) => {
      await repositories.sessions.delete(context.get("tokenHash"));
      return context.body(null, 204);
    },
  );

  return router;
}
