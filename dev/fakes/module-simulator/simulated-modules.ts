export const SIMULATED_MODULES = [
  {
    bleId: "C4:7C:3E:10:4F:2A",
    moduleId: "LL-00104F2A",
    name: "Leeway Link 4F2A",
    code: "482913",
    rssiDbm: -52,
    controlFw: "2.3.1",
    moduleFw: "1.8.2",
  },
  {
    bleId: "C4:7C:3E:10:91:C7",
    moduleId: "LL-001091C7",
    name: "Leeway Link 91C7",
    code: "135790",
    rssiDbm: -88,
    controlFw: "2.2.0",
    moduleFw: "1.8.2",
  },
] as const;

export type SimulatedModule = (typeof SIMULATED_MODULES)[number];
