// biome-ignore lint/correctness/useReactNativePlatformComponents: PermissionsAndroid is mocked on both presets.
import { type Permission, PermissionsAndroid, Platform } from "react-native";
import { BleManager, State } from "react-native-ble-plx";
import { BLE_ID, createFixture, flushPromises, resetMocks } from "./client-fixture";

jest.mock("react-native-ble-plx", () => ({
  ...jest.requireActual("react-native-ble-plx"),
  BleManager: jest.fn(),
}));

const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;

beforeEach(resetMocks);

describe("manager", () => {
  it("is not constructed by listening or disconnecting", async () => {
    const { client } = createFixture();

    client.onBluetoothState(jest.fn());
    await client.disconnect();

    expect(BleManager).not.toHaveBeenCalled();
  });

  it("is constructed once, without state restoration before pairing", async () => {
    const { client } = createFixture();

    await client.requestAccess();
    await client.requestAccess();

    expect(jest.mocked(BleManager).mock.calls).toEqual([[{}]]);
  });

  it("has both restoration options once a module is paired", async () => {
    await createFixture({ isModulePaired: true }).client.connect(BLE_ID, jest.fn());

    expect(BleManager).toHaveBeenCalledWith({
      restoreStateIdentifier: expect.any(String),
      restoreStateFunction: expect.any(Function),
    });
  });
});

describe("adapter state", () => {
  it.each([
    [State.PoweredOn, "ready"],
    [State.PoweredOff, "poweredOff"],
    [State.Unauthorized, "permissionDenied"],
    [State.Unsupported, "unsupported"],
  ])("waits through Unknown and reports %s as %s", async (state, expectedState) => {
    const { client, setState } = createFixture();
    setState(State.Unknown);
    const access = client.requestAccess();
    await flushPromises();

    setState(state);

    expect(await access).toBe(expectedState);
  });

  it("reports changes, except the transitional Resetting", async () => {
    const { client, setState } = createFixture();
    const onState = jest.fn();
    client.onBluetoothState(onState);
    await client.requestAccess();

    setState(State.Resetting);
    setState(State.PoweredOff);

    expect(onState.mock.calls).toEqual([["poweredOff"]]);
  });
});

describe("permissions", () => {
  function mockAndroid(apiLevel: number, answer: "granted" | "denied") {
    const grantedPermissions: Permission[] = [];
    jest.replaceProperty(Platform, "OS", "android");
    jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
    jest
      .spyOn(PermissionsAndroid, "check")
      .mockImplementation(async (name) => grantedPermissions.includes(name));
    return jest.spyOn(PermissionsAndroid, "requestMultiple").mockImplementation(async (permissions) => {
      if (answer === "granted") grantedPermissions.push(...permissions);
      return {} as never;
    });
  }

  it.each([
    [31, [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]],
    [30, [ACCESS_FINE_LOCATION]],
  ])("on API level %i requests %j", async (apiLevel, permissions) => {
    const requestMultiple = mockAndroid(apiLevel, "granted");

    expect(await createFixture().client.requestAccess()).toBe("ready");
    expect(requestMultiple).toHaveBeenCalledWith(permissions);
  });

  it("reports a refusal although Android's state is PoweredOn", async () => {
    mockAndroid(34, "denied");

    expect(await createFixture().client.requestAccess()).toBe("permissionDenied");
  });

  it("fails a connection without prompting", async () => {
    const requestMultiple = mockAndroid(34, "granted");

    await expect(createFixture().client.connect(BLE_ID, jest.fn())).rejects.toMatchObject({
      reason: "permissionDenied",
    });
    expect(requestMultiple).not.toHaveBeenCalled();
  });

  it("connects without the location permission on API level 30", async () => {
    mockAndroid(30, "denied");

    await expect(createFixture().client.connect(BLE_ID, jest.fn())).resolves.toMatchObject({ mtu: 247 });
  });
});
