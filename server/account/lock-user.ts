import { eq } from "drizzle-orm";
import type { Transaction } from "../database/transaction";
import { users } from "./tables";

/** Makes the user's other locking transactions wait until `transaction` ends, so that a count stays valid. */
export async function lockUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("no key update");
}
