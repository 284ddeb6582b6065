import type { Repositories } from "@leeway/server/repositories";

export async function seedOutings(_repositories: Repositories, _userId: string): Promise<void> {}
