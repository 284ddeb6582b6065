import { findOutboardModel } from "@leeway/contract/catalog";
import type { Product } from "@leeway/contract/products";

export type PairingStatus =
  | "paired"
  /** The account links a module to the outboard, but this phone has no valid secret for it. */
  | "pairedElsewhere"
  | "unpaired"
  /** The model ships without a module, and none has been paired with it. */
  | "needsModule";

export function getPairingStatus(outboard: Product, isThisPhonePaired: boolean): PairingStatus {
  if (isThisPhonePaired) return "paired";
  if (outboard.moduleId !== null) return "pairedElsewhere";
  return findOutboardModel(outboard.model)?.includesModule === false ? "needsModule" : "unpaired";
}
