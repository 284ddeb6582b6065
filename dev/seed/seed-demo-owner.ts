import type { StoredUser } from "@leeway/server/account/repository";
import { findOrCreateUser } from "@leeway/server/account/users";
import { applyFieldPatch } from "@leeway/server/field-patch";
import { addProduct } from "@leeway/server/products/add-product";
import type { Repositories } from "@leeway/server/repositories";
import { DEMO_OUTBOARD, DEMO_OWNER } from "./demo-owner";
import { seedOutings } from "./seed-outings";

/** Creates the demo owner with an outboard and past outings. An existing one is left as it is. */
export async function seedDemoOwner(repositories: Repositories): Promise<StoredUser> {
  const user = await findOrCreateUser(repositories.users, DEMO_OWNER.email);
  if (await repositories.products.find(DEMO_OUTBOARD.id)) return user;

  await addProduct(repositories.products, user.id, DEMO_OUTBOARD);
  await seedOutings(repositories, user.id);
  const { displayName } = DEMO_OWNER;
  return (
    (await repositories.users.update(user.id, (stored) => applyFieldPatch(stored, { displayName }))) ?? user
  );
}
