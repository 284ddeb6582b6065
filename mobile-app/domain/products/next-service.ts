import { SERVICE_INTERVALS, type ServiceInterval } from "@leeway/contract/service-schedule";

export interface NextService {
  service: ServiceInterval;
  dueAtHours: number;
  remainingHours: number;
  /** The remaining share of the time between two services, from 0 to 1. */
  remainingRatio: number;
}

export function getNextService(engineHours: number): NextService {
  const [shortestInterval] = SERVICE_INTERVALS;
  const stepHours = shortestInterval.intervalHours;
  const dueAtHours = Math.max(1, Math.ceil(engineHours / stepHours)) * stepHours;
  const remainingHours = dueAtHours - engineHours;
  // Where several services fall due together, the last one includes the others.
  const dueServices = SERVICE_INTERVALS.filter(({ intervalHours }) => dueAtHours % intervalHours === 0);
  return {
    service: dueServices.at(-1) ?? shortestInterval,
    dueAtHours,
    remainingHours,
    remainingRatio: remainingHours / stepHours,
  };
}
