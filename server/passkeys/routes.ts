import { sessionSchema } from "@leeway/contract/auth";
import { idParamsSchema } from "@leeway/contract/fields";
import {
  newPasskeySchema,
  type Passkey,
  passkeyRegistrationOptionsSchema,
  passkeySchema,
  passkeySignInOptionsSchema,
  passkeySignInSchema,
} from "@leeway/contract/passkeys";
import { describeOwnerAccess } from "../auth/owner-access";
import type { ApiDependencies } from "../dependencies";
import { createNotFoundError } from "../http/api-error";
import { getClientIp } from "../http/client-ip";
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
  ERROR_RESPONSES,
  type Router,
} from "../http/router";
import { finishRegistration, startRegistration } from "./registration";
import type { StoredPasskey } from "./repository";
import { finishSignIn, startSignIn } from "./sign-in";

function serializePasskey({ id, name, createdAt, lastUsedAt }: StoredPasskey): Passkey {
  return { id, name, createdAt, lastUsedAt };
}

export function createPasskeyRoutes(dependencies: ApiDependencies): Router {
  const { repositories, rateLimiters, config } = dependencies;
  const router = createRouter();
  const ownerAccess = describeOwnerAccess(repositories.sessions);

  router.openapi(
    {
      ...ownerAccess,
      method: "post",
      path: "/auth/passkeys/registration-options",
      summary: "Start creating a passkey",
      responses: {
        200: describeJsonResponse(passkeyRegistrationOptionsSchema, "Options with a single-use challenge"),
        ...ERROR_RESPONSES,
      },
    },
    async (context) => {
      await rateLimiters.passkeyRequestsPerIp.consume(getClientIp(context, config.TRUSTED_PROXY_COUNT));
      return context.json(await startRegistration(dependencies, context.get("userId")), 200);
    },
  );

  router.openapi(
    {
      ...ownerAccess,
      method: "post",
      path: "/auth/passkeys",
      summary: "Add the created passkey to the account",
      request: { body: describeJsonBody(newPasskeySchema) },
      responses: { 201: describeJsonResponse(passkeySchema, "The passkey"), ...ERROR_RESPONSES },
    },
    async (context) => {
      const passkey = await finishRegistration(
        dependencies,
        context.get("userId"),
        context.req.valid("json"),
      );
      return context.json(serializePasskey(passkey), 201);
    },
  );

  router.openapi(
    {
      method: "post",
      path: "/auth/passkeys/sign-in-options",
      summary: "Start signing in with a passkey",
      responses: {
        200: describeJsonResponse(passkeySignInOptionsSchema, "Options with a single-use challenge"),
        ...ERROR_RESPONSES,
      },
    },
    async (context) => {
      await rateLimiters.passkeyRequestsPerIp.consume(getClientIp(context, config.TRUSTED_PROXY_COUNT));
      return context.json(await startSignIn(dependencies), 200);
    },
  );

  router.openapi(
    {
      method: "post",
      path: "/auth/passkeys/sign-in",
      summary: "Exchange a signed challenge for a session",
      request: { body: describeJsonBody(passkeySignInSchema) },
      responses: { 200: describeJsonResponse(sessionSchema, "The new session"), ...ERROR_RESPONSES },
    },
    async (context) =>
      context.json(await finishSignIn(dependencies, context.req.valid("json").credential), 200),
  );

  router.openapi(
    {
      ...ownerAccess,
      method: "get",
      path: "/auth/passkeys",
      summary: "List the passkeys",
      responses: { 200: describeJsonResponse(passkeySchema.array(), "Oldest first"), ...ERROR_RESPONSES },
    },
    async (context) =>
      context.json((await repositories.passkeys.list(context.get("userId"))).map(serializePasskey), 200),
  );

  router.openapi(
    {
      ...ownerAccess,
      method: "delete",
      path: "/auth/passkeys/{id}",
      summary: "Remove a passkey",
      request: { params: idParamsSchema },
      responses: { 204: { description: "Removed" }, ...ERROR_RESPONSES },
    },
    async (context) => {
      const isDeleted = await repositories.passkeys.delete(
        context.get("userId"),
        context.req.valid("param").id,
      );
      if (!isDeleted) throw createNotFoundError();
      return context.body(null, 204);
    },
  );

  return router;
}
