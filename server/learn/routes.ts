import type { ApiDependencies } from "../dependencies";
import { createRouter, type Router } from "../http/router";

export function createContentRoutes(_dependencies: ApiDependencies): Router {
  return createRouter();
}
