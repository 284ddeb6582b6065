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

export function useModuleScan(): ModuleScan {
  const { moduleLink } = useServices();
  const { systemStatus } = useStores();
  const [status, setStatus] = useState<BluetoothState | ScanProblem | "checking">("checking");
  const [modulesById, setModulesById] = useState<ReadonlyMap<string, DiscoveredModule>>(new Map());
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const checkAccess = (): void => void moduleLink.requestAccess().then(setStatus);
    checkAccess();
    const unsubscribes = [moduleLink.onBluetoothState(setStatus), systemStatus.onForeground(checkAccess)];
    return () => {
      for (const unsubscribe of unsubscribes) unsubscribe();
    };
  }, [moduleLink, systemStatus]);

  useEffect(() => {
    if (status !== "ready") return;
    const timer = setTimeout(() => setHasTimedOut(true), NOT_FOUND_DELAY_MS);
    const stopScan = moduleLink.scan(
      (module) => setModulesById((modules) => new Map(modules).set(module.bleId, module)),
      (error) =>
        setStatus(
          BLUETOOTH_PROBLEMS.find((reason) => reason === getLinkFailureReason(error)) ?? "scanFailed",
        ),
    );
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
      stopScan();
    };
  }, [moduleLink, status]);

  return {
    problem: status === "ready" || status === "checking" ? null : status,
    modules: [...modulesById.values()],
    hasTimedOut,
    retry: () => void moduleLink.requestAccess().then(setStatus),
  };
}
