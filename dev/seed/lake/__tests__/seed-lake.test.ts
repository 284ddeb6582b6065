import { expect, it } from "vitest";
import { describeApi } from "../../../testing/test-api";
import { seedLake } from "../seed-lake";

const METRES_PER_SECOND_PER_KNOT = 1852 / 3600;

describeApi("seedLake", (api) => {
  async function listGustsKn() {
    const { body } = await api.request("GET", "/weather?lat=47.69&lon=9.27");
    return body.map((step) => step.gustMs / METRES_PER_SECOND_PER_KNOT);
  }

  it("stores a dozen dealers, however often it runs", async () => {
    await seedLake(api.repositories);
    await seedLake(api.repositories);

    expect((await api.request("GET", "/dealers?place=Meersburg")).body).toHaveLength(12);
  });

  it("stores two places of the same name", async () => {
    await seedLake(api.repositories);

    expect((await api.request("GET", "/places?query=Lindau")).body).toHaveLength(2);
  });

  it("forecasts a calm first day", async () => {
    await seedLake(api.repositories);

    expect(Math.max(...(await listGustsKn()).slice(0, 8))).toBeLessThan(15);
  });

  it("forecasts a caution on the second day and a warning later", async () => {
    await seedLake(api.repositories);

    const gustsKn = await listGustsKn();

    expect(Math.max(...gustsKn.slice(8, 16))).toSatisfy((gustKn) => gustKn >= 15 && gustKn < 20);
    expect(Math.max(...gustsKn.slice(16))).toBeGreaterThan(20);
  });
});
