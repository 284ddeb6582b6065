import { MAX_NEARBY_DEALERS, nearbyDealerSchema } from "@leeway/contract/dealers";
import type { Coordinate } from "@leeway/contract/fields";
import type * as z from "zod";
import type { ApiDependencies } from "../dependencies";
import { coordinateQuerySchema } from "../geo/query-schemas";
import { ApiError } from "../http/api-error";
import { createRouter, describeJsonResponse, ERROR_RESPONSES, type Router } from "../http/router";
import { placeQuerySchema, resolvePlace } from "../places/search-places";

const querySchema = coordinateQuerySchema.extend({ place: placeQuerySchema }).partial();

export function createDealerRoutes({ repositories: { dealers, places } }: ApiDependencies): Router {
  const router = createRouter();

  async function resolveOrigin({ lat, lon, place }: z.infer<typeof querySchema>): Promise<Coordinate> {
    if (place === undefined && lat !== undefined && lon !== undefined) return { lat, lon };
    if (place !== undefined && lat === undefined && lon === undefined) return resolvePlace(places, place);
    throw new ApiError(400, "invalid_input", "Send either lat and lon, or place.");
  }

  router.openapi(
    {
      method: "get",
      path: "/dealers",
      summary: `List the ${MAX_NEARBY_DEALERS} dealers nearest to a position or a place`,
      request: { query: querySchema },
      responses: {
        200: describeJsonResponse(nearbyDealerSchema.array(), "Nearest first"),
        ...ERROR_RESPONSES,
      },
    },
    async (context) => {
      const origin = await resolveOrigin(context.req.valid("query"));
      return context.json(await dealers.listNearest(origin, MAX_NEARBY_DEALERS), 200);
    },
  );

  return router;
}
