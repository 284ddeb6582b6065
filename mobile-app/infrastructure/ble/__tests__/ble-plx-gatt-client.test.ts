import { Platform } from "react-native";
import { BleErrorCode, State } from "react-native-ble-plx";
import { CHARACTERISTICS, SERVICE_UUID } from "@/domain/module/protocol";
import { BLE_ID, createBleError, createFixture, flushPromises, resetMocks } from "./client-fixture";

jest.mock("react-native-ble-plx", () => ({
  ...jest.requireActual("react-native-ble-plx"),
  BleManager: jest.fn(),
}));

async function createConnectedFixture() {
  const fixture = createFixture();
  const onLost = jest.fn();
  const onPacket = jest.fn();
  const connection = await fixture.client.connect(BLE_ID, onLost);
  connection.monitor(CHARACTERISTICS.telemetry, onPacket);
  return { ...fixture, connection, onLost, onPacket };
}

beforeEach(resetMocks);

describe("connect", () => {
  it("connects by id with an MTU and a timeout, without scanning", async () => {
    const { manager } = await createConnectedFixture();

    expect(manager.connectToDevice).toHaveBeenCalledWith(BLE_ID, { requestMTU: 247, timeout: 10_000 });
    expect(manager.startDeviceScan).not.toHaveBeenCalled();
  });

  it("takes the MTU from the connection on Android and from a later request on iOS", async () => {
    const { connection } = await createConnectedFixture();

    expect(connection.mtu).toBe(Platform.select({ android: 247, ios: 185 }));
  });

  it("runs discovery after every connection", async () => {
    const { client, manager } = await createConnectedFixture();

    await client.connect(BLE_ID, jest.fn());

    expect(manager.discoverAllServicesAndCharacteristicsForDevice).toHaveBeenCalledTimes(2);
  });

  it("releases the device when discovery fails", async () => {
    const { client, manager } = createFixture();
    const error = createBleError(BleErrorCode.ServicesDiscoveryFailed);
    manager.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(error);

    await expect(client.connect(BLE_ID, jest.fn())).rejects.toMatchObject({ reason: "unknown" });
    expect(manager.cancelDeviceConnection).toHaveBeenCalledWith(BLE_ID);
  });

  it.each([
    [3, "timeout"],
    [101, "permissionDenied"],
    [102, "poweredOff"],
    [201, "connectionLost"],
    [BleErrorCode.DeviceMTUChangeFailed, "unknown"],
    [0, "unknown"],
  ])("reports error code %i as %s", async (errorCode, reason) => {
    const { client, manager } = createFixture();
    manager.connectToDevice.mockRejectedValue(createBleError(errorCode));

    await expect(client.connect(BLE_ID, jest.fn())).rejects.toMatchObject({ reason });
  });

  describe("with a pending attempt", () => {
    async function createPendingFixture() {
      const fixture = createFixture();
      let completeAttempt = () => {};
      fixture.manager.connectToDevice.mockReturnValueOnce(
        new Promise((resolve) => {
          completeAttempt = () => resolve({ mtu: 247 });
        }),
      );
      const failure = fixture.client.connect(BLE_ID, jest.fn()).catch((error) => error);
      await flushPromises();
      return { ...fixture, failure, completeAttempt };
    }

    it("starts no second attempt until the first has settled", async () => {
      const { client, manager, completeAttempt } = await createPendingFixture();

      const secondAttempt = client.connect(BLE_ID, jest.fn());
      await flushPromises();
      expect(manager.connectToDevice).toHaveBeenCalledTimes(1);

      completeAttempt();
      await secondAttempt;
      expect(manager.connectToDevice).toHaveBeenCalledTimes(2);
    });

    it("cancels again if the attempt succeeds after its cancellation", async () => {
      const { client, manager, completeAttempt, failure } = await createPendingFixture();
      const disconnection = client.disconnect();
      await flushPromises();

      completeAttempt();
      await disconnection;

      expect(await failure).toMatchObject({ reason: "cancelled" });
      expect(manager.cancelDeviceConnection).toHaveBeenCalledTimes(2);
    });
  });
});

describe("data", () => {
  const packet = Uint8Array.of(1, 2, 3);

  it("decodes notifications and skips null values", async () => {
    const { notifications, onPacket } = await createConnectedFixture();

    notifications.emit([null, { value: null }]);
    notifications.emit([null, { value: "AQID" }]);

    expect(onPacket.mock.calls).toEqual([[packet]]);
  });

  it.each([
    ["AQID", packet],
    [null, new Uint8Array()],
  ])("decodes the read value %s", async (value, expectedBytes) => {
    const { connection, manager } = await createConnectedFixture();
    manager.readCharacteristicForDevice.mockResolvedValue({ value });

    expect(await connection.read(CHARACTERISTICS.control)).toEqual(expectedBytes);
  });

  it.each([
    ["write", "writeCharacteristicWithResponseForDevice"],
    ["writeWithoutResponse", "writeCharacteristicWithoutResponseForDevice"],
  ] as const)("%s sends base64 through %s", async (method, libraryMethod) => {
    const { connection, manager } = await createConnectedFixture();

    await connection[method](CHARACTERISTICS.firmware, packet);

    expect(manager[libraryMethod]).toHaveBeenCalledWith(
      BLE_ID,
      SERVICE_UUID,
      CHARACTERISTICS.firmware,
      "AQID",
    );
  });
});

describe("disconnection", () => {
  it("reports one loss when both the event and the monitor announce it", async () => {
    const { disconnections, notifications, onLost } = await createConnectedFixture();

    disconnections.emit();
    notifications.emit([createBleError(BleErrorCode.DeviceDisconnected), null]);
    await flushPromises();

    expect(onLost).toHaveBeenCalledTimes(1);
  });

  it.each([
    [false, 1],
    [true, 0],
  ])("after an event with isDeviceConnected=%s reports %i losses", async (isConnected, lossCount) => {
    const { manager, disconnections, onLost } = await createConnectedFixture();
    manager.isDeviceConnected.mockResolvedValue(isConnected);

    disconnections.emit();
    await flushPromises();

    expect(onLost).toHaveBeenCalledTimes(lossCount);
  });

  it("reports a loss when Bluetooth is switched off", async () => {
    const { setState, onLost } = await createConnectedFixture();

    setState(State.PoweredOff);

    expect(onLost).toHaveBeenCalledTimes(1);
  });

  it("ignores a cancelled monitor", async () => {
    const { notifications, onLost } = await createConnectedFixture();

    notifications.emit([createBleError(BleErrorCode.OperationCancelled), null]);

    expect(onLost).not.toHaveBeenCalled();
  });

  it("does not report a deliberate disconnection", async () => {
    const { client, onLost } = await createConnectedFixture();

    await client.disconnect();
    await flushPromises();

    expect(onLost).not.toHaveBeenCalled();
  });

  it.each([2, 205])("resolves when cancellation rejects with error code %i", async (errorCode) => {
    const { client, manager } = await createConnectedFixture();
    manager.cancelDeviceConnection.mockRejectedValue(createBleError(errorCode));

    await expect(client.disconnect()).resolves.toBeUndefined();
  });

  it("removes the connection's listeners", async () => {
    const { client, disconnections, notifications } = await createConnectedFixture();

    await client.disconnect();

    expect([disconnections.getListenerCount(), notifications.getListenerCount()]).toEqual([0, 0]);
  });
});
