import { placeSchema } from "@leeway/contract/places";
import * as z from "zod";
import type { ApiDependencies } from "../dependencies";
import { createRouter, describeJsonResponse, ERROR_RESPONSES, type Router } from "../http/router";
import { placeQuerySchema, searchPlaces } from "./search-places";

export function createPlaceRoutes({ repositories: { places } }: ApiDependencies): Router {
  const router = createRouter();

  router.openapi(
    {
      method: "get",
      path: "/places",
      summary: "Find places by the start of their name, ignoring case and accents",
      description: 'A region or country after a comma narrows the result: "Lindau, Switzerland".',
      request: { query: z.object({ query: placeQuerySchema }) },
      responses: {
        200: describeJsonResponse(placeSchema.array(), "Most populous first"),
        ...ERROR_RESPONSES,
      },
    },
    async (context) => context.json(await searchPlaces(places, context.req.valid("query").query), 200),
  );

  return router;
}
