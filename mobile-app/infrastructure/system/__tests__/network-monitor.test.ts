import NetInfo from "@react-native-community/netinfo";
import { createNetworkMonitor } from "@/infrastructure/system/network-monitor";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

it("turns off the reachability check, which calls a third party", () => {
  createNetworkMonitor();

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])("reports isConnected %s as %s", (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkMonitor().watch(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(expected);
});
