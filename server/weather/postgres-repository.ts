import type { Database } from "../database/connection";
import type { ForecastRepository } from "./repository";

export function createPostgresForecastRepository(_database: Database): ForecastRepository {
  return {};
}
