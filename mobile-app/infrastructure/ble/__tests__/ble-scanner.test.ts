import { BleErrorCode, ScanMode } from "react-native-ble-plx";
import { SERVICE_UUID } from "@/domain/module/protocol";
import { BLE_ID, createBleError, createFixture, flushPromises, resetMocks } from "./client-fixture";

jest.mock("react-native-ble-plx", () => ({
  ...jest.requireActual("react-native-ble-plx"),
  BleManager: jest.fn(),
}));

async function createScanningFixture() {
  const fixture = createFixture();
  const onModule = jest.fn();
  const onError = jest.fn();
  const stopScan = fixture.client.scan(onModule, onError);
  await flushPromises();
  const advertiseDevice = (fields: object) =>
    fixture.scanResults.emit([
      null,
      { id: BLE_ID, name: null, localName: "Leeway Link 4F2A", rssi: -60, ...fields },
    ]);
  return { ...fixture, onModule, onError, stopScan, advertiseDevice };
}

beforeEach(resetMocks);

describe("scan", () => {
  it("filters by service, at low latency and with duplicates", async () => {
    const { manager } = await createScanningFixture();

    expect(manager.startDeviceScan).toHaveBeenCalledWith(
      [SERVICE_UUID],
      { scanMode: ScanMode.LowLatency, allowDuplicates: true },
      expect.any(Function),
    );
  });

  it("reports a module again only when its signal changes", async () => {
    const { advertiseDevice, onModule } = await createScanningFixture();

    for (const rssi of [-60, -60, -62, 127, null, -75]) advertiseDevice({ rssi });

    expect(onModule.mock.calls.map(([module]) => module.rssiDbm)).toEqual([-60, -75]);
  });

  it("uses a default name until the module advertises its own", async () => {
    const { advertiseDevice, onModule } = await createScanningFixture();

    for (const localName of [null, "Leeway Link 4F2A", null]) advertiseDevice({ localName });

    expect(onModule.mock.calls.map(([module]) => module.name)).toEqual(["Leeway Link", "Leeway Link 4F2A"]);
  });

  it("reports disabled location services, which arrive in the listener", async () => {
    const { scanResults, onError } = await createScanningFixture();

    scanResults.emit([createBleError(BleErrorCode.LocationServicesDisabled), null]);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ reason: "locationOff" }));
  });

  it("leaks no listener when restarted", async () => {
    const { client, scanResults } = await createScanningFixture();

    client.scan(jest.fn(), jest.fn());
    await flushPromises();

    expect(scanResults.getListenerCount()).toBe(1);
  });

  it("is not stopped by an earlier scan's unsubscribe", async () => {
    const { client, scanResults, stopScan } = await createScanningFixture();
    client.scan(jest.fn(), jest.fn());
    await flushPromises();

    stopScan();

    expect(scanResults.getListenerCount()).toBe(1);
  });

  it("does not start if unsubscribed while the state is read", async () => {
    const { client, manager } = createFixture();

    client.scan(jest.fn(), jest.fn())();
    await flushPromises();

    expect(manager.startDeviceScan).not.toHaveBeenCalled();
  });
});
