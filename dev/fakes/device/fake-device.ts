import { sha256 } from "@noble/hashes/sha256";
import { bytesToHex } from "@noble/hashes/utils";
import { createEmitter } from "@/domain/emitter";
import type { DeviceServices } from "@/domain/ports/device-services";
import type { Heading } from "@/domain/ports/heading-sensor";
import type { NotificationText } from "@/domain/ports/notifier";
import type { PasskeyResult } from "@/domain/ports/passkeys";
import type { TextFile } from "@/domain/ports/sharing";
import { createUrlLinks } from "@/infrastructure/device/url-links";
import type { FetchFunction } from "@/infrastructure/files/fetch-bytes";
import { createFileStore } from "@/infrastructure/files/file-store";
import { createFakeDisk, type FakeDisk, type FakeDiskOptions } from "./fake-disk";
import { createFakeLocation, type FakeLocation } from "./fake-location";
import { createFakePermission, type FakePermission } from "./fake-permission";

/** The entry in `openedUrls` for the app's page in the phone's settings. */
export const APP_SETTINGS_URL = "app-settings:";

interface FakeDeviceOptions extends FakeDiskOptions {
  /** Serves downloads. Without it, every download is `unreachable`. */
  fetch?: FetchFunction;
}

/** Assign to these to change what the services report. */
interface FakeDeviceState {
  phoneBatteryPct: number | null;
  hasCompass: boolean;
  canOpenLinks: boolean;
  /** Consumed by one pick. Null is a cancelled pick. */
  nextPickedFile: { name: string; bytes: Uint8Array } | null;
  supportsPasskeys: boolean;
  passkeyResult: PasskeyResult;
}

export interface FakeDevice
  extends Pick<FakeLocation, "emitPosition" | "setInBackground" | "isTracking">,
    Omit<FakeDisk, "byteStore"> {
  services: DeviceServices;
  state: FakeDeviceState;
  permissions: Record<"location" | "backgroundLocation" | "notifications", FakePermission>;
  emitHeading(magneticDeg: number, isAccurate?: boolean): void;
  getSubscriptionCounts(): { position: number; heading: number };
  notifications: NotificationText[];
  sharedTexts: string[];
  sharedFiles: TextFile[];
  openedUrls: string[];
  screenLockTags: Set<string>;
}

export function createFakeDevice({
  fetch = rejectRequest,
  ...diskOptions
}: FakeDeviceOptions = {}): FakeDevice {
  const state: FakeDeviceState = {
    phoneBatteryPct: 80,
    hasCompass: true,
    canOpenLinks: true,
    nextPickedFile: null,
    supportsPasskeys: true,
    passkeyResult: { type: "cancelled" },
  };
  const permissions = {
    location: createFakePermission(),
    backgroundLocation: createFakePermission(),
    notifications: createFakePermission(),
  };
  const location = createFakeLocation(permissions.location, permissions.backgroundLocation);
  const { byteStore, ...diskControls } = createFakeDisk(diskOptions);
  const headings = createEmitter<Heading>();
  const notifications: NotificationText[] = [];
  const sharedTexts: string[] = [];
  const sharedFiles: TextFile[] = [];
  const openedUrls: string[] = [];
  const screenLockTags = new Set<string>();

  async function openUrl(url: string): Promise<void> {
    if (!state.canOpenLinks) throw new Error(`No app handles "${url}".`);
    openedUrls.push(url);
  }

  const services: DeviceServices = {
    location: location.service,
    heading: {
      watchHeading(onHeading, onUnavailable) {
        if (!state.hasCompass) Promise.resolve().then(onUnavailable);
        return headings.subscribe(onHeading);
      },
    },
    phoneBattery: { getLevelPct: async () => state.phoneBatteryPct },
    files: createFileStore(byteStore, fetch),
    sharing: {
      shareText: async (text) => void sharedTexts.push(text),
      shareFile: async (file) => void sharedFiles.push(file),
    },
    documentPicker: {
      async pickFile() {
        const file = state.nextPickedFile;
        state.nextPickedFile = null;
        return file && { name: file.name, byteCount: file.bytes.length, readBytes: async () => file.bytes };
      },
    },
    notifier: {
      getPermission: async () => permissions.notifications.getStatus(),
      requestPermission: permissions.notifications.request,
      async notify(notification) {
        if (permissions.notifications.getStatus() === "granted") notifications.push(notification);
      },
    },
    links: createUrlLinks({ platform: "ios", openUrl, openSettings: () => openUrl(APP_SETTINGS_URL) }),
    passkeys: {
      isSupported: () => state.supportsPasskeys,
      create: async () => state.passkeyResult,
      get: async () => state.passkeyResult,
    },
    screenLock: {
      keepAwake(tag) {
        screenLockTags.add(tag);
        return () => void screenLockTags.delete(tag);
      },
    },
    createId: () => crypto.randomUUID(),
    computeSha256: async (bytes) => bytesToHex(sha256(bytes)),
  };

  return {
    services,
    state,
    permissions,
    ...diskControls,
    emitPosition: location.emitPosition,
    setInBackground: location.setInBackground,
    isTracking: location.isTracking,
    emitHeading: (magneticDeg, isAccurate = true) => headings.emit({ magneticDeg, isAccurate }),
    getSubscriptionCounts: () => ({
      position: location.getWatcherCount(),
      heading: headings.getListenerCount(),
    }),
    notifications,
    sharedTexts,
    sharedFiles,
    openedUrls,
    screenLockTags,
  };
}

async function rejectRequest(url: string): Promise<never> {
  throw new Error(`createFakeDevice has no fetch to request "${url}".`);
}
