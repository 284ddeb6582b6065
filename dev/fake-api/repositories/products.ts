import type { ProductRepository, StoredProduct } from "@leeway/server/products/repository";
import type { UserTable } from "./user-table";

export function createMemoryProductRepository(userTable: UserTable): ProductRepository {
  const products = userTable.createDependentTable<StoredProduct>();

  function listProducts(userId: string): StoredProduct[] {
    return [...products.values()].filter((product) => product.userId === userId && !product.isDeleted);
  }

  return {
    list: async (userId) => listProducts(userId),
    find: async (id) => products.get(id),
    async insert(product, maxCount) {
      const ownProducts = listProducts(product.userId);
      const hasSerial = ownProducts.some(({ serial }) => serial === product.serial);
      if (hasSerial || products.has(product.id) || ownProducts.length >= maxCount) return false;
      products.set(product.id, product);
      return true;
    },
    async update(userId, id, change) {
      const product = products.get(id);
      if (product?.userId !== userId) return undefined;
      products.set(id, change(product));
      return products.get(id);
    },
  };
}
