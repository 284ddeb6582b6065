export const DEMO_OWNER = { email: "demo@leeway.example", displayName: "Demo Owner" };

export const DEMO_OUTBOARD = {
  id: "0de30000-0000-4000-8000-000000000011",
  model: "Leeway 11",
  serial: "LW11A4F2A7",
};
