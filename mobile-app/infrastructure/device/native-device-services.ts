import { fetch } from "expo/fetch";
import { randomUUID } from "expo-crypto";
import type { DeviceServices } from "@/domain/ports/device-services";
import { createExpoNotifier } from "@/infrastructure/device/expo-notifier";
import { createExpoPhoneBattery } from "@/infrastructure/device/expo-phone-battery";
import { createExpoScreenLock } from "@/infrastructure/device/expo-screen-lock";
import { createNativeLinks } from "@/infrastructure/device/native-links";
import { createNativePasskeys } from "@/infrastructure/device/native-passkeys";
import { computeSha256 } from "@/infrastructure/device/sha256";
import { createDocumentByteStore } from "@/infrastructure/files/document-byte-store";
import { createExpoDocumentPicker } from "@/infrastructure/files/expo-document-picker";
import { createExpoSharing } from "@/infrastructure/files/expo-sharing";
import { createFileStore } from "@/infrastructure/files/file-store";
import { createExpoHeadingSensor } from "@/infrastructure/location/expo-heading-sensor";
import { createExpoLocationService } from "@/infrastructure/location/expo-location-service";

export function createNativeDeviceServices(): DeviceServices {
  return {
    location: createExpoLocationService(),
    heading: createExpoHeadingSensor(),
    phoneBattery: createExpoPhoneBattery(),
    files: createFileStore(createDocumentByteStore(), fetch),
    sharing: createExpoSharing(),
    documentPicker: createExpoDocumentPicker(),
    notifier: createExpoNotifier(),
    links: createNativeLinks(),
    passkeys: createNativePasskeys(),
    screenLock: createExpoScreenLock(),
    createId: randomUUID,
    computeSha256,
  };
}
