import { and, eq, not, type SQL } from "drizzle-orm";
import { lockUser } from "../account/lock-user";
import type { Database } from "../database/connection";
import { runTransaction } from "../database/transaction";
import type { ProductRepository } from "./repository";
import { products } from "./tables";

function buildListCondition(userId: string): SQL | undefined {
  return and(eq(products.userId, userId), not(products.isDeleted));
}

export function createPostgresProductRepository(database: Database): ProductRepository {
  return {
    list: (userId) =>
      database.select().from(products).where(buildListCondition(userId)).orderBy(products.addedAt),
    async find(id) {
      const [product] = await database.select().from(products).where(eq(products.id, id));
      return product;
    },
    insert: (product, maxCount) =>
      runTransaction(database, async (transaction) => {
        await lockUser(transaction, product.userId);
        if ((await transaction.$count(products, buildListCondition(product.userId))) >= maxCount)
          return false;
        const { rowCount } = await transaction.insert(products).values(product).onConflictDoNothing();
        return rowCount === 1;
      }),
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
