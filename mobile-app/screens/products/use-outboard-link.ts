import type { Product } from "@leeway/contract/products";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { getPairingStatus, type PairingStatus } from "@/domain/products/pairing-status";
import type { ConnectionState } from "@/stores/outboard/link-supervisor";

interface OutboardLink {
  pairingStatus: PairingStatus;
  /** "idle" for an outboard that is not the active one. */
  connectionStatus: ConnectionState["status"];
}

export function useOutboardLink(outboard: Product): OutboardLink {
  const { pairings, connection } = useStores();
  const { pairedOutboards, activeOutboard } = useStore(pairings);
  const activeState = useStore(connection);
  const state: ConnectionState = activeOutboard?.id === outboard.id ? activeState : { status: "idle" };
  const hasPairing = pairedOutboards.some(({ id }) => id === outboard.id);
  const isRevoked = state.status === "disconnected" && state.blocker === "notPaired";
  return {
    pairingStatus: getPairingStatus(outboard, hasPairing && !isRevoked),
    connectionStatus: state.status,
  };
}
