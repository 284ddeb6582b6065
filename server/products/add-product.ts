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
  const otherProducts = (await products.list(userId)).filter((product) => product.id !== id);
  if (otherProducts.length >= LIMITS.products)
    throw new ApiError(409, "limit_reached", PRODUCT_LIMIT_MESSAGE);

  const product = { ...buildProduct({ id, model, serial }), userId, isDeleted: false, fieldUpdatedAt: {} };
  if (await products.insert(product)) return product;

  const existingProduct = await products.find(id);
  if (!existingProduct) throw new ApiError(409, "duplicate_serial", DUPLICATE_SERIAL_MESSAGE);
  if (existingProduct.userId !== userId) throw createNotFoundError();
  return existingProduct;
}
