import { createEmitter } from "@/domain/emitter";
import { ModuleLinkError } from "@/domain/module/link-error";
import type { DiscoveredModule, ModuleInfo, ModuleLink } from "@/domain/ports/module-link";
import type { Listener, Unsubscribe } from "@/domain/ports/subscription";
import type { TelemetrySample } from "@/domain/telemetry/sample";
import { type ConnectionState, createLinkSupervisor } from "@/stores/outboard/link-supervisor";
import type { PairingStore } from "@/stores/outboard/pairing-store";
import type { ProductStore } from "@/stores/product-store";
import type { ReadableStore } from "@/stores/readable-store";
import type { SystemStatusStore } from "@/stores/system-status-store";

export interface ReceivedSample {
  productId: string;
  sample: TelemetrySample;
  receivedAtMs: number;
}

/** The connection to the active outboard's module. */
export interface ConnectionStore extends ReadableStore<ConnectionState> {
  /** Starts a new minute of attempts, if the last one has ended. */
  reconnect(): void;
  /** Acts on a timeout whose timer was suspended in the background. */
  checkDeadline(): void;
  /** Rejects with `ModuleLinkError`. */
  pair(productId: string, module: DiscoveredModule, code: string): Promise<void>;
  /** Also works out of Bluetooth range. */
  unpair(productId: string): Promise<void>;
  onSample(listener: Listener<ReceivedSample>): Unsubscribe;
  /** Fires with what the module reports at each connection. */
  onModuleInfo(listener: Listener<{ productId: string; info: ModuleInfo }>): Unsubscribe;
}

interface Dependencies {
  pairings: PairingStore;
  products: ProductStore;
  systemStatus: SystemStatusStore;
}

export function createConnectionStore(
  moduleLink: ModuleLink,
  { pairings, products, systemStatus }: Dependencies,
): ConnectionStore {
  const samples = createEmitter<ReceivedSample>();
  const moduleInfos = createEmitter<{ productId: string; info: ModuleInfo }>();
  const supervisor = createLinkSupervisor({ connect: connectModule, disconnect: disconnectModule });
  /** The outboard whose module the link is connected to. Without it, frames are dropped. */
  let linkedProductId: string | null = null;
  /** Above 1 while a pairing that a later one has cancelled is still ending. */
  let pendingPairingCount = 0;

  function getActiveId(): string | undefined {
    return pendingPairingCount > 0 ? undefined : pairings.getState().activeOutboard?.id;
  }

  async function connectModule(): Promise<void> {
    linkedProductId = null;
    const productId = getActiveId();
    const credentials = productId && (await pairings.readCredentials(productId));
    if (productId !== getActiveId()) throw new ModuleLinkError("cancelled");
    if (!productId || !credentials) throw new ModuleLinkError("notPaired");
    const info = await moduleLink.connect(credentials);
    linkedProductId = productId;
    products.update(productId, { controlFw: info.controlFw, moduleFw: info.moduleFw });
    moduleInfos.emit({ productId, info });
  }

  function disconnectModule(): void {
    linkedProductId = null;
    void moduleLink.disconnect();
  }

  function restartAttempts(): void {
    if (supervisor.getState().status === "disconnected") supervisor.start();
  }

  function followActiveOutboard(): void {
    supervisor.stop();
    if (getActiveId()) supervisor.start();
  }

  pairings.subscribe((state, previous) => {
    if (state.activeOutboard?.id !== previous.activeOutboard?.id) followActiveOutboard();
  });
  moduleLink.onBluetoothState((state) => state === "ready" && restartAttempts());
  moduleLink.onConnectionLost(supervisor.reportLoss);
  moduleLink.onFrame((sample) => {
    if (linkedProductId === null) return;
    samples.emit({ productId: linkedProductId, sample, receivedAtMs: Date.now() });
    supervisor.reportFrame();
  });
  systemStatus.onForeground(() => {
    supervisor.checkDeadline();
    restartAttempts();
  });

  return {
    ...supervisor,
    reconnect: restartAttempts,
    onSample: samples.subscribe,
    onModuleInfo: moduleInfos.subscribe,
    async pair(productId, { bleId, name }, code) {
      pendingPairingCount += 1;
      supervisor.stop();
      try {
        const module = { name, ...(await moduleLink.pair(bleId, code)) };
        if (!products.getState().has(productId)) {
          throw new ModuleLinkError("cancelled", `productId "${productId}" was removed during the pairing`);
        }
        await pairings.add(productId, module);
      } catch (error) {
        if (pendingPairingCount === 1) disconnectModule();
        throw error;
      } finally {
        pendingPairingCount -= 1;
        followActiveOutboard();
      }
    },
    async unpair(productId) {
      // If the module cannot be told, it keeps a secret that no phone holds any more.
      if (linkedProductId === productId) await moduleLink.revokeThisPhone().catch(() => {});
      products.update(productId, { moduleId: null });
      await pairings.remove(productId);
    },
  };
}
