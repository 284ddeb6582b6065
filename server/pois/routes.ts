import type { ApiDependencies } from "../dependencies";
import { createRouter, type Router } from "../http/router";

export function createPoiRoutes(_dependencies: ApiDependencies): Router {
  return createRouter();
}
