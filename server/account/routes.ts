import { accountPatchSchema, userSchema } from "@leeway/contract/account";
import { describeOwnerAccess } from "../auth/owner-access";
import type { ApiDependencies } from "../dependencies";
import { applyFieldPatch } from "../field-patch";
import { createSessionEndedError } from "../http/api-error";
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
  ERROR_RESPONSES,
  type Router,
} from "../http/router";
import { requireUser, serializeUser } from "./users";

export function createAccountRoutes({ repositories }: ApiDependencies): Router {
  const router = createRouter();
  const route = { ...describeOwnerAccess(repositories.sessions), path: "/account" };
  const userResponses = { 200: describeJsonResponse(userSchema, "The account"), ...ERROR_RESPONSES };

  router.openapi(
    { ...route, method: "get", summary: "Read the account", responses: userResponses },
    async (context) => {
      const user = await requireUser(repositories.users, context.get("userId"));
      return context.json(serializeUser(user), 200);
    },
  );

  router.openapi(
    {
      ...route,
      method: "patch",
      summary: "Change settings; for each field the later updatedAt wins",
      request: { body: describeJsonBody(accountPatchSchema) },
      responses: userResponses,
    },
    async (context) => {
      const patch = context.req.valid("json");
      const user = await repositories.users.update(context.get("userId"), (stored) =>
        applyFieldPatch(stored, patch),
      );
      if (!user) throw createSessionEndedError();
      return context.json(serializeUser(user), 200);
    },
  );

  router.openapi(
    {
      ...route,
      method: "delete",
      summary: "Delete the account with all its data and sessions",
      responses: { 204: { description: "Deleted" }, ...ERROR_RESPONSES },
    },
    async (context) => {
      await repositories.users.delete(context.get("userId"));
      return context.body(null, 204);
    },
  );

  return router;
}
