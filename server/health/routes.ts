import * as z from "zod";
import type { ApiDependencies } from "../dependencies";
import { createRouter, describeJsonResponse, ERROR_RESPONSES, type Router } from "../http/router";

export function createHealthRoutes({ repositories }: ApiDependencies): Router {
  const router = createRouter();
  router.openapi(
    {
      method: "get",
      path: "/health",
      summary: "Check that the database answers",
      responses: {
        200: describeJsonResponse(z.object({ status: z.string() }), "Healthy"),
        ...ERROR_RESPONSES,
      },
    },
    async (context) => {
      await repositories.checkConnection();
      return context.json({ status: "ok" }, 200);
    },
  );
  return router;
}
