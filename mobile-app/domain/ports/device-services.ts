import type { DocumentPicker } from "@/domain/ports/document-picker";
import type { FileStore } from "@/domain/ports/file-store";
import type { HeadingSensor } from "@/domain/ports/heading-sensor";
import type { Links } from "@/domain/ports/links";
import type { LocationService } from "@/domain/ports/location-service";
import type { Notifier } from "@/domain/ports/notifier";
import type { Passkeys } from "@/domain/ports/passkeys";
import type { PhoneBattery } from "@/domain/ports/phone-battery";
import type { ScreenLock } from "@/domain/ports/screen-lock";
import type { Sharing } from "@/domain/ports/sharing";

export interface DeviceServices {
  location: LocationService;
  heading: HeadingSensor;
  phoneBattery: PhoneBattery;
  files: FileStore;
  sharing: Sharing;
  documentPicker: DocumentPicker;
  notifier: Notifier;
  links: Links;
  passkeys: Passkeys;
  screenLock: ScreenLock;
  /** A random UUID. */
  createId(): string;
  /** In lower-case hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}
