import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import type { ScanProblem } from "@/components/pairing/scan-problem-state";
import { useServices, useStores } from "@/composition/app-context";
import { getLinkFailureReason } from "@/domain/module/link-error";
import type { BluetoothState, DiscoveredModule } from "@/domain/ports/module-link";

const NOT_FOUND_DELAY_MS = 20_000;
const BLUETOOTH_PROBLEMS = ["poweredOff", "permissionDenied", "locationOff", "unsupported"] as const;

interface ModuleScan {
  problem: ScanProblem | null;
  /** In the order of discovery, so that rows do not move under a finger. */
  modules: DiscoveredModule[];
  hasTimedOut: boolean;
  retry(): void;
}

function getScanProblem(error: unknown): ScanProblem {
  return BLUETOOTH_PROBLEMS.find((reason) => reason === getLinkFailureReason(error)) ?? "scanFailed";
}

export function useModuleScan(): ModuleScan {
  const { moduleLink } = useServices();
  const { systemStatus } = useStores();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<BluetoothState | ScanProblem | "checking">("checking");
  const [modulesById, setModulesById] = useState<ReadonlyMap<string, DiscoveredModule>>(new Map());
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    void moduleLink.requestAccess().catch(getScanProblem).then(setStatus);
    const unsubscribes = [
      moduleLink.onBluetoothState(setStatus),
      // Android's permission prompt puts the app in the background, so a request here would repeat without end.
      // A scan reports a remaining problem without a prompt.
      systemStatus.onForeground(() => setStatus((current) => (current === "checking" ? current : "ready"))),
    ];
    return () => {
      for (const unsubscribe of unsubscribes) unsubscribe();
    };
  }, [moduleLink, systemStatus]);

  useEffect(() => {
    if (status !== "ready" || !isFocused) return;
    const timer = setTimeout(() => setHasTimedOut(true), NOT_FOUND_DELAY_MS);
    const stopScan = moduleLink.scan(
      (module) => setModulesById((modules) => new Map(modules).set(module.bleId, module)),
      (error) => setStatus(getScanProblem(error)),
    );
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
      stopScan();
    };
  }, [moduleLink, status, isFocused]);

  return {
    problem: status === "ready" || status === "checking" ? null : status,
    modules: [...modulesById.values()],
    hasTimedOut,
    retry: () => setStatus("ready"),
  };
}
