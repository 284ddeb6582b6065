import type { Database } from "../database/connection";
import type { PoiRepository } from "./repository";

export function createPostgresPoiRepository(_database: Database): PoiRepository {
  return {};
}
