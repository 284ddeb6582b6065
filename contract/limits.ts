export const LIMITS = {
  pointsPerRoute: 500,
  trips: 500,
  outings: 2_000,
  products: 100,
  checklists: 100,
  checklistRuns: 10_000,
  itemsPerChecklist: 200,
  nameLength: 60,
  messageLength: 5_000,
  requestBytes: 256 * 1024,
  gpxFileBytes: 10 * 1024 * 1024,
  firmwareImageBytes: 16 * 1024 * 1024,
} as const;
