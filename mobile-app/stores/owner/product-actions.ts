import { ModuleLinkError } from "@/domain/module/link-error";
import type { ModuleLink } from "@/domain/ports/module-link";
import type { CoreStores } from "@/stores/core-stores";

export interface ProductActions {
  /** Unpairs the product's module first. Also works offline and out of Bluetooth range. */
  deleteProduct(productId: string): Promise<void>;
  /** Resolves once the outboard's module has confirmed. Rejects with `ModuleLinkError`. */
  removeOtherPhones(productId: string): Promise<void>;
}

export function createProductActions(
  moduleLink: ModuleLink,
  { products, pairings, connection }: Pick<CoreStores, "products" | "pairings" | "connection">,
): ProductActions {
  return {
    async deleteProduct(productId) {
      await connection.unpair(productId);
      products.remove(productId);
    },
    async removeOtherPhones(productId) {
      const isActive = pairings.getState().activeOutboard?.id === productId;
      if (!isActive || connection.getState().status !== "connected") {
        throw new ModuleLinkError("connectionLost", `productId "${productId}" is not connected`);
      }
      await moduleLink.revokeOtherPhones();
    },
  };
}
