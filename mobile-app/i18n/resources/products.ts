export const products = {
  addTitle: "Add product",
  model: "Model",
  serialLabel: "Serial number",
  serialPlaceholder: "AB12CD34",
  serialHint: "8 to 12 letters and digits, on the type plate.",
  add: "Add product",
  added: "{{model}} added",
  outboardSummary: "{{power}} kW · {{capacity}} kWh",
  batterySummary: "Battery · {{capacity}} kWh",
  moduleSummary: "Connection module",
  paired: "Paired",
  notPaired: "Not paired",
} as const;
