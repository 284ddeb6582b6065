import type { Product } from "@leeway/contract/products";
import type { PatchableRecord } from "../field-patch";

/** A deleted product stays as a tombstone, so that a repeated POST cannot restore it. */
export type StoredProduct = Product & PatchableRecord & { userId: string; isDeleted: boolean };

export interface ProductRepository {
  /** The products that are not deleted, oldest first. */
  list(userId: string): Promise<StoredProduct[]>;
  find(id: string): Promise<StoredProduct | undefined>;
  /** Resolves to false if the id exists, or if the user has `maxCount` products or one with the same serial. */
  insert(product: StoredProduct, maxCount: number): Promise<boolean>;
  /** Reads, changes and writes atomically. Resolves to undefined unless the user has this id. */
  update(
    userId: string,
    id: string,
    change: (product: StoredProduct) => StoredProduct,
  ): Promise<StoredProduct | undefined>;
}
