import {
  FORECAST_DAYS,
  FORECAST_EXPIRED_CODE,
  forecastStepSchema,
  NO_FORECAST_NEARBY_CODE,
} from "@leeway/contract/weather";
import type { ApiDependencies } from "../dependencies";
import { coordinateQuerySchema } from "../geo/query-schemas";
import { createRouter, describeJsonResponse, ERROR_RESPONSES, type Router } from "../http/router";
import { FORECAST_RADIUS_KM, getForecast } from "./get-forecast";

export function createWeatherRoutes({ repositories: { forecasts } }: ApiDependencies): Router {
  const router = createRouter();

  router.openapi(
    {
      method: "get",
      path: "/weather",
      summary: `Get the nearest unexpired forecast within ${FORECAST_RADIUS_KM} km`,
      description: `Without one, the answer is 404 with the code ${NO_FORECAST_NEARBY_CODE} or ${FORECAST_EXPIRED_CODE}.`,
      request: { query: coordinateQuerySchema },
      responses: {
        200: describeJsonResponse(
          forecastStepSchema.array(),
          `Up to ${FORECAST_DAYS} days in 3-hour steps, from the first step that has not ended`,
        ),
        ...ERROR_RESPONSES,
      },
    },
    async (context) => context.json(await getForecast(forecasts, context.req.valid("query")), 200),
  );

  return router;
}
