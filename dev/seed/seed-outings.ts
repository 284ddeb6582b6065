import { randomUUID } from "node:crypto";
import { outingCollection } from "@leeway/contract/outings";
import type { Repositories } from "@leeway/server/repositories";
import { buildDemoOutings } from "../simulation/demo-outings";
import { DEMO_OUTBOARD } from "./demo-owner";

export async function seedOutings({ syncedRecords }: Repositories, userId: string): Promise<void> {
  const key = { userId, collection: outingCollection.name };
  for (const outing of buildDemoOutings(DEMO_OUTBOARD.id, () => randomUUID(), Date.now())) {
    await syncedRecords.write(key, outing.id, () => ({
      updatedAt: outing.updatedAt,
      json: JSON.stringify(outing),
    }));
  }
}
