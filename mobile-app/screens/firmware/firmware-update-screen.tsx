import type { Product } from "@leeway/contract/products";
import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { LockedUpdate } from "@/screens/firmware/locked-update";
import { RunningUpdate } from "@/screens/firmware/running-update";
import { UpdateOverview } from "@/screens/firmware/update-overview";
import { listOutboards } from "@/stores/product-store";

function UnlockedUpdate({ outboard }: { outboard: Product }): ReactElement {
  const { id } = outboard;
  const { firmwareJobs, firmwareUpdater } = useStores();
  const job = useStore(firmwareJobs, (jobs) => jobs.get(id));
  const isRunning = useStore(firmwareUpdater, ({ productId }) => productId === id);
  // A result is shown for one visit.
  useEffect(() => () => firmwareJobs.removeFinished(id), [firmwareJobs, id]);
  return job && isRunning ? (
    <RunningUpdate outboard={outboard} job={job} />
  ) : (
    <UpdateOverview outboard={outboard} lastJob={job} />
  );
}

/** Without `productId`, it shows the active outboard, or else the first. */
export function FirmwareUpdateScreen({
  route,
}: StaticScreenProps<{ productId?: string } | undefined>): ReactElement {
  const { products, pairings } = useStores();
  const { pairedOutboards, activeOutboard } = useStore(pairings);
  const productId = route.params?.productId ?? activeOutboard?.id;
  const outboard = useStore(products, (state) =>
    listOutboards(state).find(({ id }) => productId === undefined || id === productId),
  );
  const isPaired = pairedOutboards.some(({ id }) => id === outboard?.id);
  return outboard && isPaired ? <UnlockedUpdate outboard={outboard} /> : <LockedUpdate outboard={outboard} />;
}
