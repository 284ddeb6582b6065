import { MAX_POIS, poiSchema } from "@leeway/contract/pois";
import * as z from "zod";
import type { ApiDependencies } from "../dependencies";
import { boundingBoxQuerySchema } from "../geo/query-schemas";
import { createRouter, describeJsonResponse, ERROR_RESPONSES, type Router } from "../http/router";
import { listPois } from "./list-pois";

export function createPoiRoutes({ repositories }: ApiDependencies): Router {
  const router = createRouter();

  router.openapi(
    {
      method: "get",
      path: "/pois",
      summary: "List the restaurants, ramps and dealers in a box",
      description: "bbox is west,south,east,north in degrees. With west > east it crosses the 180° meridian.",
      request: { query: z.object({ bbox: boundingBoxQuerySchema }) },
      responses: {
        200: describeJsonResponse(
          poiSchema.array(),
          `At most ${MAX_POIS}: the dealers, then the points nearest to the centre`,
        ),
        ...ERROR_RESPONSES,
      },
    },
    async (context) => context.json(await listPois(repositories, context.req.valid("query").bbox), 200),
  );

  return router;
}
