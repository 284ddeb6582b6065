export const gauges = {
  title: "Last 30 minutes",
  battery: "Battery",
  power: "Power",
  speed: "Speed",
  axisStart: "30 min ago",
  axisMiddle: "15",
  axisEnd: "Now",
  hint: "Touch a chart to read earlier values.",
  emptyTitle: "No readings yet",
  emptyMessage: "Battery, power and speed are charted here while your outboard is connected.",
} as const;
