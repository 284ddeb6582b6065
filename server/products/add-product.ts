import { randomUUID } from "node:crypto";
import { LIMITS } from "@leeway/contract/limits";
import {
  buildProduct,
  DUPLICATE_SERIAL_MESSAGE,
  type NewProduct,
  PRODUCT_LIMIT_MESSAGE,
} from "@leeway/contract/products";
import { ApiError, createNotFoundError } from "../http/api-error";
import type { ProductRepository, StoredProduct } from "./repository";

/** Adds a product. Repeating a request with the same `id` returns the stored product. */
export async function addProduct(
  products: ProductRepository,
  userId: string,
  { id = randomUUID(), model, serial }: NewProduct,
): Promise<StoredProduct> {
  const product = { ...buildProduct({ id, model, serial }), userId, isDeleted: false, fieldUpdatedAt: {} };
  if (await products.insert(product, LIMITS.products)) return product;

  const existingProduct = await products.find(id);
  if (existingProduct?.userId === userId) return existingProduct;
  if (existingProduct) throw createNotFoundError();
  const isFull = (await products.list(userId)).length >= LIMITS.products;
  throw isFull
    ? new ApiError(409, "limit_reached", PRODUCT_LIMIT_MESSAGE)
    : new ApiError(409, "duplicate_serial", DUPLICATE_SERIAL_MESSAGE);
}
