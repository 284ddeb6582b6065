import { createContext, use } from "react";
import type { Stores } from "@/composition/create-stores";
import type { Services } from "@/composition/services";

export interface AppDependencies {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppDependencies | null>(null);

function useAppDependencies(): AppDependencies {
  const dependencies = use(AppContext);
  if (!dependencies) throw new Error("AppContext has no provider; render this component inside App");
  return dependencies;
}

export function useServices(): Services {
  return useAppDependencies().services;
}

export function useStores(): Stores {
  return useAppDependencies().stores;
}
