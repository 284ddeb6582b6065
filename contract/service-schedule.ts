export interface ServiceInterval {
  id: "ownerCheck" | "dealerService" | "majorService";
  /** The name that the maintenance manual uses. */
  name: string;
  /** The service is due at every multiple of this many engine hours. */
  intervalHours: number;
  /** The calendar limit for an outboard that runs less. */
  intervalMonths: number;
  manual: { articleId: string; anchor: string };
}

/** Ascending. Each interval is a multiple of the previous one, and each service includes the previous one. */
export const SERVICE_INTERVALS: readonly [ServiceInterval, ...ServiceInterval[]] = [
  {
    id: "ownerCheck",
    name: "Owner check",
    intervalHours: 50,
    intervalMonths: 6,
    manual: { articleId: "maintenance", anchor: "owner-check" },
  },
  {
    id: "dealerService",
    name: "Dealer service",
    intervalHours: 200,
    intervalMonths: 24,
    manual: { articleId: "maintenance", anchor: "dealer-service" },
  },
  {
    id: "majorService",
    name: "Major service",
    intervalHours: 1_000,
    intervalMonths: 72,
    manual: { articleId: "maintenance", anchor: "major-service" },
  },
];
