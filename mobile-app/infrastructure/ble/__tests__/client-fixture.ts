// biome-ignore lint/correctness/useReactNativePlatformComponents: PermissionsAndroid is mocked on both presets.
import { PermissionsAndroid } from "react-native";
import { BleError, BleManager, State } from "react-native-ble-plx";
import { createEmitter } from "@/domain/emitter";
import { createBlePlxGattClient } from "@/infrastructure/ble/ble-plx-gatt-client";

export const BLE_ID = "C4:7C:3E:10:4F:2A";

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

export function createBleError(errorCode: number) {
  return new BleError({ errorCode, reason: null } as never, {} as never);
}

/** The library's manager, with controls for its events. */
function createMockBleManager() {
  const states = createEmitter<State>();
  const disconnections = createEmitter();
  const scanResults = createEmitter<[BleError | null, object | null]>();
  const notifications = createEmitter<[BleError | null, object | null]>();
  let state = State.PoweredOn;
  let removeScanListener = () => {};

  const manager = {
    onStateChange(listener: (state: State) => void, emitCurrentState = false) {
      if (emitCurrentState) void Promise.resolve().then(() => listener(state));
      return { remove: states.subscribe(listener) };
    },
    startDeviceScan: jest.fn(async (_uuids, _options, listener) => {
      removeScanListener = scanResults.subscribe((result) => listener(...result));
    }),
    stopDeviceScan: async () => removeScanListener(),
    connectToDevice: jest.fn(async () => ({ mtu: 247 })),
    cancelDeviceConnection: jest.fn(async () => disconnections.emit()),
    isDeviceConnected: jest.fn(async () => false),
    onDeviceDisconnected: (_id: string, listener: () => void) => ({
      remove: disconnections.subscribe(listener),
    }),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => {}),
    requestMTUForDevice: jest.fn(async () => ({ mtu: 185 })),
    readCharacteristicForDevice: jest.fn(async (): Promise<{ value: string | null }> => ({ value: "AQID" })),
    writeCharacteristicWithResponseForDevice: jest.fn(async () => {}),
    writeCharacteristicWithoutResponseForDevice: jest.fn(async () => {}),
    monitorCharacteristicForDevice: jest.fn((_id, _service, _characteristic, listener) => ({
      remove: notifications.subscribe((notification) => listener(...notification)),
    })),
  };

  function setState(nextState: State) {
    state = nextState;
    states.emit(state);
  }

  return { manager, setState, disconnections, scanResults, notifications };
}

export function createFixture({ isModulePaired = false } = {}) {
  const library = createMockBleManager();
  jest.mocked(BleManager).mockImplementation(() => library.manager as never);
  return { ...library, client: createBlePlxGattClient({ isModulePaired: () => isModulePaired }) };
}

export function resetMocks() {
  jest.useFakeTimers();
  jest.restoreAllMocks();
  jest.mocked(BleManager).mockClear();
  jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(true);
}
