import type { UserRepository } from "./account/repository";
import type { SessionRepository, SignInCodeRepository } from "./auth/repository";
import type { ContactMessageRepository } from "./contact/repository";
import type { DealerRepository } from "./dealers/repository";
import type { FirmwareRepository } from "./firmware/repository";
import type { PasskeyRepository } from "./passkeys/repository";
import type { PlaceRepository } from "./places/repository";
import type { PoiRepository } from "./pois/repository";
import type { ProductRepository } from "./products/repository";
import type { SyncedRecordRepository } from "./synced-records/repository";
import type { ForecastRepository } from "./weather/repository";

export interface Repositories {
  users: UserRepository;
  sessions: SessionRepository;
  signInCodes: SignInCodeRepository;
  products: ProductRepository;
  syncedRecords: SyncedRecordRepository;
  dealers: DealerRepository;
  places: PlaceRepository;
  pois: PoiRepository;
  forecasts: ForecastRepository;
  passkeys: PasskeyRepository;
  contactMessages: ContactMessageRepository;
  firmware: FirmwareRepository;
  checkConnection(): Promise<void>;
}
