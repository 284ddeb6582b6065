import type { Repositories } from "@leeway/server/repositories";
import { seedLake } from "./lake/seed-lake";
import { seedFirmware } from "./seed-firmware";

/** The data that all users share. The demo owner is created at the first demo sign-in. */
export async function seedDatabase(repositories: Repositories): Promise<void> {
  await seedLake(repositories);
  await seedFirmware(repositories);
}
