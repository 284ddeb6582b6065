import { and, eq, not } from "drizzle-orm";
import type { Database } from "../database/connection";
import { runTransaction } from "../database/transaction";
import type { ProductRepository } from "./repository";
import { products } from "./tables";

export function createPostgresProductRepository(database: Database): ProductRepository {
  return {
    list: (userId) =>
      database
        .select()
        .from(products)
        .where(and(eq(products.userId, userId), not(products.isDeleted)))
        .orderBy(products.addedAt),
    async find(id) {
      const [product] = await database.select().from(products).where(eq(products.id, id));
      return product;
    },
    async insert(product) {
      const { rowCount } = await database.insert(products).values(product).onConflictDoNothing();
      return rowCount === 1;
    },
    update: (userId, id, change) =>
      runTransaction(database, async (transaction) => {
        const condition = and(eq(products.id, id), eq(products.userId, userId));
        const [product] = await transaction.select().from(products).where(condition).for("update");
        if (!product) return undefined;
        const changedProduct = change(product);
        await transaction.update(products).set(changedProduct).where(condition);
        return changedProduct;
      }),
  };
}
