import { MAX_NEARBY_DEALERS } from "@leeway/contract/dealers";
import { expect, it } from "vitest";
import { buildDealer, buildPlace } from "../../../dev/testing/geographic-records";
import { describeApi } from "../../../dev/testing/test-api";

describeApi("GET /dealers", (api) => {
  const storeDealers = (...dealers) => api.repositories.dealers.importBatches([dealers], "merge");
  const storePlaces = (...places) => api.repositories.places.importBatches([places], "merge");
  const listIds = async (query) => (await api.request("GET", `/dealers?${query}`)).body.map(({ id }) => id);

  it("lists dealers nearest first, with their distance", async () => {
    const [farDealer, nearDealer] = [buildDealer("far", { lat: 49 }), buildDealer("near", { lat: 48 })];
    await storeDealers(farDealer, nearDealer);

    const { body } = await api.request("GET", "/dealers?lat=47&lon=9.2");

    expect(body).toEqual([
      { ...nearDealer, distanceKm: expect.closeTo(111.2, 1) },
      { ...farDealer, distanceKm: expect.closeTo(222.4, 1) },
    ]);
  });

  it("measures across the 180° meridian", async () => {
    await storeDealers(
      buildDealer("west", { lat: 0, lon: 179 }),
      buildDealer("east", { lat: 0, lon: -179.9 }),
    );

    expect(await listIds("lat=0&lon=179.9")).toEqual(["east", "west"]);
  });

  it("limits the number of dealers", async () => {
    await storeDealers(...Array.from({ length: 30 }, (_, index) => buildDealer(String(index))));

    expect(await listIds("lat=0&lon=0")).toHaveLength(MAX_NEARBY_DEALERS);
  });

  it("searches from the place with the exact name, not from a larger one with that prefix", async () => {
    await storePlaces(
      buildPlace("Au", { lat: 47 }),
      buildPlace("Augsburg", { lat: 48, population: 300_000 }),
    );
    await storeDealers(buildDealer("north", { lat: 48 }), buildDealer("south", { lat: 47 }));

    expect(await listIds("place=au")).toEqual(["south", "north"]);
  });

  it("answers an unknown place with 404", async () => {
    const response = await api.request("GET", "/dealers?place=Atlantis");

    expect(response).toMatchObject({ status: 404, body: { code: "place_not_found" } });
  });

  it.each(["", "lat=47", "lat=&lon=", "lat=91&lon=9", "lat=NaN&lon=9", "place=%00", "lat=1&lon=1&place=Au"])(
    "answers the query %j with 400",
    async (query) => {
      expect((await api.request("GET", `/dealers?${query}`)).status).toBe(400);
    },
  );
});
