import type { Database } from "../database/connection";
import type { FirmwareRepository } from "./repository";

export function createPostgresFirmwareRepository(_database: Database): FirmwareRepository {
  return {};
}
