import { createPostgresUserRepository } from "../account/postgres-repository";
import {
  createPostgresSessionRepository,
  createPostgresSignInCodeRepository,
} from "../auth/postgres-repository";
import { createPostgresContactMessageRepository } from "../contact/postgres-repository";
import { createPostgresDealerRepository } from "../dealers/postgres-repository";
import { createPostgresFirmwareRepository } from "../firmware/postgres-repository";
import { createPostgresPasskeyRepository } from "../passkeys/postgres-repository";
import { createPostgresPlaceRepository } from "../places/postgres-repository";
import { createPostgresPoiRepository } from "../pois/postgres-repository";
import { createPostgresProductRepository } from "../products/postgres-repository";
import type { Repositories } from "../repositories";
import { createPostgresSyncedRecordRepository } from "../synced-records/postgres-repository";
import { createPostgresForecastRepository } from "../weather/postgres-repository";
import type { Database } from "./connection";

export function createPostgresRepositories(database: Database): Repositories {
  return {
    users: createPostgresUserRepository(database),
    sessions: createPostgresSessionRepository(database),
    signInCodes: createPostgresSignInCodeRepository(database),
    products: createPostgresProductRepository(database),
    syncedRecords: createPostgresSyncedRecordRepository(database),
    dealers: createPostgresDealerRepository(database),
    places: createPostgresPlaceRepository(database),
    pois: createPostgresPoiRepository(database),
    forecasts: createPostgresForecastRepository(database),
    passkeys: createPostgresPasskeyRepository(database),
    contactMessages: createPostgresContactMessageRepository(database),
    firmware: createPostgresFirmwareRepository(database),
    async checkConnection() {
      await database.$client.query("select 1");
    },
  };
}
