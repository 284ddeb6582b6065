import type { FirmwareRelease } from "@leeway/contract/firmware";

export interface FirmwareRepository {
  /** Every release, in no particular order. */
  list(): Promise<FirmwareRelease[]>;
  findImage(id: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
  insert(release: FirmwareRelease, image: Uint8Array<ArrayBuffer>): Promise<void>;
}
