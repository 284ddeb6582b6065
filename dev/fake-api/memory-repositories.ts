import type { Repositories } from "@leeway/server/repositories";
import { createMemoryUserRepository } from "./repositories/account";
import { createMemorySessionRepository, createMemorySignInCodeRepository } from "./repositories/auth";
import { createMemoryContactMessageRepository } from "./repositories/contact";
import { createMemoryDealerRepository } from "./repositories/dealers";
import { createMemoryFirmwareRepository } from "./repositories/firmware";
import { createMemoryPasskeyRepository } from "./repositories/passkeys";
import { createMemoryPlaceRepository } from "./repositories/places";
import { createMemoryPoiRepository } from "./repositories/pois";
import { createMemoryProductRepository } from "./repositories/products";
import { createMemorySyncedRecordRepository } from "./repositories/synced-records";
import { createUserTable } from "./repositories/user-table";
import { createMemoryForecastRepository } from "./repositories/weather";

export function createMemoryRepositories(): Repositories {
  const userTable = createUserTable();
  return {
    users: createMemoryUserRepository(userTable),
    sessions: createMemorySessionRepository(userTable),
    signInCodes: createMemorySignInCodeRepository(userTable),
    products: createMemoryProductRepository(userTable),
    syncedRecords: createMemorySyncedRecordRepository(userTable),
    dealers: createMemoryDealerRepository(),
    places: createMemoryPlaceRepository(),
    pois: createMemoryPoiRepository(),
    forecasts: createMemoryForecastRepository(),
    passkeys: createMemoryPasskeyRepository(userTable),
    contactMessages: createMemoryContactMessageRepository(userTable),
    firmware: createMemoryFirmwareRepository(),
    checkConnection: async () => {},
  };
}
