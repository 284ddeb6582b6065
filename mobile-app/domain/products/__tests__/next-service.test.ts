import { expect, it } from "vitest";
import { getNextService } from "@/domain/products/next-service";

it.each([
  [0, "ownerCheck", 50],
  [50, "ownerCheck", 50],
  [112.6, "ownerCheck", 150],
  [150.1, "dealerService", 200],
  [951, "majorService", 1_000],
  [1_000.1, "ownerCheck", 1_050],
])("at %d engine hours the next service is %s at %d h", (engineHours, serviceId, dueAtHours) => {
  expect(getNextService(engineHours)).toMatchObject({ service: { id: serviceId }, dueAtHours });
});

it("counts the remaining hours as a share of the time between two services", () => {
  expect(getNextService(140)).toMatchObject({ remainingHours: 10, remainingRatio: 0.2 });
});
