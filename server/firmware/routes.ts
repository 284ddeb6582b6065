import type { ApiDependencies } from "../dependencies";
import { createRouter, type Router } from "../http/router";

export function createFirmwareRoutes(_dependencies: ApiDependencies): Router {
  return createRouter();
}
