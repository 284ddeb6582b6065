import { findOutboardModel, OUTBOARD_MODELS, type OutboardModel } from "@leeway/contract/catalog";
import type { Product } from "@leeway/contract/products";

export interface PlanningBoat {
  model: OutboardModel;
  /** Null for a user who owns no outboard. */
  outboard: Product | null;
  /** The models that the user can plan with, smallest first. */
  modelNames: string[];
}

/** The active outboard, else the chosen one of the user's own, else the chosen model of the catalog. */
export function getPlanningBoat(
  outboards: readonly Product[],
  activeOutboard: Product | null,
  chosenModelName: string | null,
): PlanningBoat {
  const candidates = activeOutboard ? [activeOutboard] : outboards;
  const outboard = candidates.find(({ model }) => model === chosenModelName) ?? candidates[0] ?? null;
  return {
    outboard,
    model: findOutboardModel(outboard?.model ?? chosenModelName ?? "") ?? OUTBOARD_MODELS[0],
    modelNames: OUTBOARD_MODELS.map(({ model }) => model).filter(
      (name) => !outboard || candidates.some(({ model }) => model === name),
    ),
  };
}
