import { LIMITS } from "@leeway/contract/limits";
import {
  buildProduct,
  DUPLICATE_SERIAL_MESSAGE,
  newProductSchema,
  PRODUCT_LIMIT_MESSAGE,
  type Product,
  type ProductPatch,
  type ProductState,
  productPatchSchema,
  productSchema,
} from "@leeway/contract/products";
import { getNextTimestamp } from "@leeway/contract/sync";
import { createEmitter } from "@/domain/emitter";
import type { Listener, Unsubscribe } from "@/domain/ports/subscription";
import { parseUserInput, UserInputError } from "@/domain/user-input-error";
import type { ReadableStore } from "@/stores/readable-store";
import type { OutboxWrite } from "@/stores/sync/outbox";
import { createReplica, type DeletionTest, type SyncDependencies } from "@/stores/sync/replica";

export type ProductsById = ReadonlyMap<string, Product>;

export interface ProductStore extends ReadableStore<ProductsById> {
  /** Throws `UserInputError` for an invalid or duplicate serial. */
  add(model: string, serial: string): Product;
  /** Writes only the fields that differ. */
  update(id: string, state: Partial<ProductState>): void;
  remove(id: string): void;
  /** Fires for a product that is added on this phone. */
  onAdd(listener: Listener<Product>): Unsubscribe;
  /** For deleting what else the phone stores about a product, also when another phone has deleted it. */
  onDeletion(listener: Listener<DeletionTest>): Unsubscribe;
  getRecordPath(id: string): string;
}

/** Oldest first. */
export function listProducts(products: ProductsById): Product[] {
  return [...products.values()].sort((a, b) => Date.parse(a.addedAt) - Date.parse(b.addedAt));
}

export function listOutboards(products: ProductsById): Product[] {
  return listProducts(products).filter((product) => product.kind === "outboard");
}

export function createProductStore(dependencies: SyncDependencies, createId: () => string): ProductStore {
  const { sync } = dependencies;
  const addEvents = createEmitter<Product>();
  const replica = createReplica(dependencies, {
    name: "products",
    schema: productSchema,
    isLazy: false,
    buildWrites: (product) => [
      buildAddition(product),
      buildPatch(product, productPatchSchema.parse(product)),
    ],
  });

  function describeRecord({ id, model, serial }: Product): Omit<OutboxWrite, "method"> {
    const recordPath = replica.getRecordPath(id);
    return { path: recordPath, recordPath, label: `${model} · ${serial}` };
  }

  function buildAddition(product: Product): OutboxWrite {
    const { id, model, serial } = product;
    return { ...describeRecord(product), method: "POST", path: "/products", body: { id, model, serial } };
  }

  function buildPatch(product: Product, patch: ProductPatch): OutboxWrite {
    return { ...describeRecord(product), method: "PATCH", body: patch };
  }

  return {
    ...replica,
    onAdd: addEvents.subscribe,
    add(model, serial) {
      const product = buildProduct({
        ...parseUserInput(newProductSchema, { model, serial }),
        id: createId(),
      });
      const products = [...replica.getState().values()];
      if (products.some((other) => other.serial === product.serial))
        throw new UserInputError(DUPLICATE_SERIAL_MESSAGE);
      if (products.length >= LIMITS.products) throw new UserInputError(PRODUCT_LIMIT_MESSAGE);
      replica.put(product.id, product);
      sync.enqueue(buildAddition(product));
      addEvents.emit(product);
      return product;
    },
    update(id, state) {
      const product = replica.getState().get(id);
      if (!product) return;
      const changedFields = Object.entries(state).filter(
        ([name, value]) => product[name as keyof ProductState] !== value,
      );
      if (changedFields.length === 0) return;
      const patch = { ...Object.fromEntries(changedFields), updatedAt: getNextTimestamp(product.updatedAt) };
      replica.put(id, { ...product, ...patch });
      sync.enqueue(buildPatch(product, patch));
    },
    remove(id) {
      const product = replica.getState().get(id);
      if (!product) return;
      replica.remove(id);
      sync.enqueue({ ...describeRecord(product), method: "DELETE" });
    },
  };
}
