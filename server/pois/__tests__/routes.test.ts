import { MAX_POIS } from "@leeway/contract/pois";
import { expect, it } from "vitest";
import { buildDealer, buildPoi } from "../../../dev/testing/geographic-records";
import { describeApi } from "../../../dev/testing/test-api";

describeApi("GET /pois", (api) => {
  const storePois = (...pois) => api.repositories.pois.importBatches([pois], "merge");
  const listPois = async (bbox) => (await api.request("GET", `/pois?bbox=${bbox}`)).body;

  it("lists only the points in the box, with their details", async () => {
    const restaurant = buildPoi("inside", { kind: "restaurant", openingHours: "24/7", hasFee: false });
    await storePois(restaurant, buildPoi("north", { lat: 48.1 }), buildPoi("west", { lon: 8.9 }));

    expect(await listPois("9,47,10,48")).toEqual([restaurant]);
  });

  it("includes the dealers", async () => {
    await api.repositories.dealers.importBatches([[buildDealer("7", { phone: "555 0100" })]], "merge");

    expect(await listPois("9,47,10,48")).toMatchObject([
      { kind: "dealer", dealerId: "7", phone: "555 0100" },
    ]);
  });

  it("crosses the 180° meridian when west is greater than east", async () => {
    await storePois(...[179.5, -179.9, 0].map((lon) => buildPoi(String(lon), { lon })));

    expect(await listPois("179,47,-179,48")).toMatchObject([{ lon: -179.9 }, { lon: 179.5 }]);
  });

  it("keeps the points nearest to the centre at the limit", async () => {
    const centralPois = Array.from({ length: MAX_POIS }, (_, index) => buildPoi(String(index)));
    await storePois(buildPoi("corner", { lat: 47, lon: 10 }), ...centralPois);

    const ids = (await listPois("9,47,10,48")).map(({ id }) => id);

    expect(ids).toHaveLength(MAX_POIS);
    expect(ids).not.toContain("corner");
  });

  it.each([
    "",
    "9,47,10",
    "9,47,10,48,1",
    "9,48,10,47",
    "9,47,181,48",
    "a,b,c,d",
    ",,,",
    "0,0,5e-324,5e-324",
  ])("refuses the box %j", async (bbox) => {
    expect(await listPois(bbox)).toMatchObject({ code: "invalid_input" });
  });
});
