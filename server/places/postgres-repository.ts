import type { Database } from "../database/connection";
import type { PlaceRepository } from "./repository";

export function createPostgresPlaceRepository(_database: Database): PlaceRepository {
  return {};
}
