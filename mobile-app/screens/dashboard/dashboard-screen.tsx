import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { OutboardDashboard } from "@/screens/dashboard/outboard-dashboard";
import { UnpairedDashboard } from "@/screens/dashboard/unpaired-dashboard";

export function DashboardScreen(): ReactElement {
  const outboard = useStore(useStores().pairings, ({ activeOutboard }) => activeOutboard);
  return outboard ? <OutboardDashboard outboard={outboard} /> : <UnpairedDashboard />;
}
