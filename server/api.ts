import { checklistCollection, checklistRunCollection } from "@leeway/contract/checklists";
import { LIMITS } from "@leeway/contract/limits";
import { outingCollection } from "@leeway/contract/outings";
import { tripCollection } from "@leeway/contract/trips";
import { bodyLimit } from "hono/body-limit";
import { cors } from "hono/cors";
import { createAccountRoutes } from "./account/routes";
import { SECURITY_SCHEME_NAME } from "./auth/owner-access";
import { createAuthRoutes } from "./auth/routes";
import { createContactRoutes } from "./contact/routes";
import { createDealerRoutes } from "./dealers/routes";
import type { ApiDependencies } from "./dependencies";
import { createFirmwareRoutes } from "./firmware/routes";
import { createHealthRoutes } from "./health/routes";
import { ApiError, createNotFoundError } from "./http/api-error";
import { createErrorHandler } from "./http/error-handler";
import { createRequestLog } from "./http/request-log";
import { createRouter, type Router } from "./http/router";
import { createContentRoutes } from "./learn/routes";
import { createAssociationRoutes } from "./passkeys/association-routes";
import { createPasskeyRoutes } from "./passkeys/routes";
import { createPlaceRoutes } from "./places/routes";
import { createPoiRoutes } from "./pois/routes";
import { createProductRoutes } from "./products/routes";
import { createSyncedRecordRoutes } from "./synced-records/routes";
import { createWeatherRoutes } from "./weather/routes";

const ROUTE_FACTORIES = [
  createHealthRoutes,
  createAuthRoutes,
  createPasskeyRoutes,
  createAssociationRoutes,
  createAccountRoutes,
  createProductRoutes,
  createDealerRoutes,
  createPlaceRoutes,
  createPoiRoutes,
  createWeatherRoutes,
  createContentRoutes,
  createFirmwareRoutes,
  createContactRoutes,
];

const SYNCED_COLLECTIONS = [tripCollection, checklistCollection, checklistRunCollection, outingCollection];

function refuseOversizedRequest(): never {
  throw new ApiError(413, "request_too_large", `A request can be at most ${LIMITS.requestBytes / 1024} KB.`);
}

export function createApi(dependencies: ApiDependencies): Router {
  const { config, logger } = dependencies;
  const api = createRouter();

  api.use(createRequestLog(logger));
  if (config.WEB_ORIGINS.length > 0) api.use(cors({ origin: config.WEB_ORIGINS, exposeHeaders: ["etag"] }));
  api.on(
    ["POST", "PUT", "PATCH"],
    "*",
    bodyLimit({ maxSize: LIMITS.requestBytes, onError: refuseOversizedRequest }),
  );

  for (const createRoutes of ROUTE_FACTORIES) api.route("/", createRoutes(dependencies));
  for (const definition of SYNCED_COLLECTIONS)
    api.route("/", createSyncedRecordRoutes(dependencies, definition));

  api.openAPIRegistry.registerComponent("securitySchemes", SECURITY_SCHEME_NAME, {
    type: "http",
    scheme: "bearer",
  });
  api.doc31("/openapi.json", {
    openapi: "3.1.0",
    info: { title: "Leeway API", version: "1" },
    servers: [{ url: config.PUBLIC_URL }],
  });

  api.notFound(() => {
    throw createNotFoundError();
  });
  api.onError(createErrorHandler(logger));
  return api;
}
