import type { Product } from "@leeway/contract/products";
import * as z from "zod";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { ModuleCredentials, ModuleInfo } from "@/domain/ports/module-link";
import type { SecretStorage } from "@/domain/ports/secret-storage";
import { listOutboards, type ProductStore } from "@/stores/product-store";
import type { ReadableStore } from "@/stores/readable-store";
import type { StorageScope } from "@/stores/storage/storage-scope";

const pairingSchema = z.object({
  moduleId: z.string(),
  bleId: z.string(),
  name: z.string(),
  pairedAt: z.string(),
});
export type Pairing = z.infer<typeof pairingSchema>;

export interface PairingState {
  /** The outboards that this phone can connect to. */
  pairedOutboards: readonly Product[];
  /** The one that the app connects to and the Dashboard shows. */
  activeOutboard: Product | null;
}

export interface PairingStore extends ReadableStore<PairingState> {
  findPairing(productId: string): Pairing | undefined;
  readCredentials(productId: string): Promise<ModuleCredentials | null>;
  /** Links the module to the outboard, and makes that outboard the active one. */
  add(
    productId: string,
    module: { name: string; credentials: ModuleCredentials; info: ModuleInfo },
  ): Promise<void>;
  /** Forgets this phone's pairing; the product is unchanged. */
  remove(productId: string): Promise<void>;
  removeAll(): Promise<void>;
  select(productId: string): void;
}

/** The keys of `secrets` are product ids. */
export function createPairingStore(
  secrets: SecretStorage,
  userStorage: StorageScope,
  products: ProductStore,
): PairingStore {
  const pairings = userStorage.createCollection("pairings", pairingSchema);
  const selectedId = userStorage.createValue("selected-outboard", z.string().nullable(), null);
  const store = createStore<PairingState>(() => ({ pairedOutboards: [], activeOutboard: null }));

  /** A pairing stops counting when any of the owner's phones unpairs or deletes the product. */
  function findPairing(productId: string): Pairing | undefined {
    const pairing = pairings.getState().get(productId);
    return pairing?.moduleId === products.getState().get(productId)?.moduleId ? pairing : undefined;
  }

  function deriveState(): void {
    const pairedOutboards = listOutboards(products.getState()).filter(({ id }) => findPairing(id));
    const activeOutboard =
      pairedOutboards.find(({ id }) => id === selectedId.getState()) ?? pairedOutboards[0] ?? null;
    const current = store.getState();
    if (activeOutboard === current.activeOutboard && shallow(pairedOutboards, current.pairedOutboards))
      return;
    store.setState({ pairedOutboards, activeOutboard });
  }

  async function removePairing(productId: string): Promise<void> {
    pairings.remove(productId);
    await secrets.delete(productId);
  }

  for (const source of [products, pairings, selectedId]) source.subscribe(deriveState);
  products.onDeletion((isDeleted) => {
    // A secret that stays behind is never read.
    for (const productId of [...pairings.getState().keys()].filter(isDeleted))
      removePairing(productId).catch(() => {});
  });

  return {
    ...store,
    findPairing,
    remove: removePairing,
    select: selectedId.set,
    removeAll: async () => void (await Promise.all([...pairings.getState().keys()].map(removePairing))),
    async readCredentials(productId) {
      const pairing = findPairing(productId);
      const secret = await secrets.read(productId);
      return pairing && secret ? { bleId: pairing.bleId, secret } : null;
    },
    async add(productId, { name, credentials, info }) {
      await secrets.write(productId, credentials.secret);
      // A module is fitted to one outboard at a time.
      for (const { id, moduleId } of products.getState().values()) {
        if (id !== productId && moduleId === info.moduleId) products.update(id, { moduleId: null });
      }
      pairings.put(productId, {
        moduleId: info.moduleId,
        bleId: credentials.bleId,
        name,
        pairedAt: new Date().toISOString(),
      });
      products.update(productId, info);
      selectedId.set(productId);
    },
  };
}
