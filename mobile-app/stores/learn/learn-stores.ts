import type { Ports } from "@/domain/ports/ports";
import type { CoreStores } from "@/stores/core-stores";
import { type ContentStore, createContentStore } from "@/stores/learn/content-store";
import { listOutboards } from "@/stores/product-store";

export interface LearnStores {
  content: ContentStore;
}

export function createLearnStores(ports: Ports, stores: CoreStores): LearnStores {
  const { products, systemStatus } = stores;
  const content = createContentStore(ports.files, stores);

  /** An owner needs the manual where there is no signal. After a failure, the next trigger tries again. */
  function downloadOwnersManual(): void {
    const hasOutboard = listOutboards(products.getState()).length > 0;
    if (hasOutboard && systemStatus.getState().isOnline) content.downloadMissingManual().catch(() => {});
  }

  // The list grows when a product is added, loaded at launch, or synced to a new phone.
  products.subscribe((current, previous) => current.size > previous.size && downloadOwnersManual());
  systemStatus.onOnline(downloadOwnersManual);
  systemStatus.onForeground(downloadOwnersManual);

  return { content };
}
