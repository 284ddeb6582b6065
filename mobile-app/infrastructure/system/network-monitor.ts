import NetInfo from "@react-native-community/netinfo";
import type { NetworkMonitor } from "@/domain/ports/system-status";

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability check polls a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `isConnected` is null while unknown.
  return {
    watch: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
