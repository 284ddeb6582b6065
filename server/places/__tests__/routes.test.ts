import { expect, it } from "vitest";
import { buildPlace } from "../../../dev/testing/geographic-records";
import { describeApi } from "../../../dev/testing/test-api";

const GERMAN_LINDAU = buildPlace("Lindau", { id: "1", region: "Bavaria", population: 25_000 });
const SWISS_LINDAU = buildPlace("Lindau", { id: "2", region: "Zurich", countryCode: "CH" });

describeApi("GET /places", (api) => {
  const storePlaces = (...places) => api.repositories.places.importBatches([places], "merge");
  const searchPlaces = async (query) =>
    (await api.request("GET", `/places?${new URLSearchParams({ query })}`)).body;

  it.each([
    ["Überlingen", "ÜBERLINGEN"],
    ["Überlingen", "Uberlingen"],
    ["Überlingen", "Ueberlingen"],
    ["Überlingen", "u"],
    ["Überlingen", "üb"],
    ["Überlingen", "ueb"],
    ["Überlingen", "uberl"],
    ["St. Gallen", "st gal"],
    ["Łódź", "lodz"],
    ["Meißen", "meissen"],
    ["Coeur d’Alene", "coeur d'al"],
    ["東京", "東"],
  ])("finds %s once for %s", async (name, query) => {
    await storePlaces(buildPlace(name), buildPlace("Konstanz"));

    expect(await searchPlaces(query)).toMatchObject([{ name }]);
  });

  it("lists namesakes most populous first, with region and country", async () => {
    await storePlaces(SWISS_LINDAU, GERMAN_LINDAU);

    expect(await searchPlaces("lind")).toMatchObject([
      { region: "Bavaria", country: "Germany" },
      { region: "Zurich", country: "Switzerland" },
    ]);
  });

  it.each(["Lindau, Switzerland", "Lindau, ch", "Lindau, Zürich"])(
    "narrows the result for %s",
    async (query) => {
      await storePlaces(SWISS_LINDAU, GERMAN_LINDAU);

      expect(await searchPlaces(query)).toMatchObject([{ countryCode: "CH" }]);
    },
  );

  it("keeps an exact match among many larger places with that prefix", async () => {
    const cities = Array.from({ length: 40 }, (_, index) =>
      buildPlace(`Aurora ${index}`, { population: 9_000 }),
    );
    await storePlaces(buildPlace("Au"), ...cities);

    expect((await searchPlaces("au")).at(-1).name).toBe("Au");
  });

  it("finds a place by its name in another language", async () => {
    await storePlaces(buildPlace("Munich", { alternateNames: ["München"] }));

    expect(await searchPlaces("muenchen")).toMatchObject([{ name: "Munich" }]);
  });

  it("forgets the earlier name of a renamed place", async () => {
    await storePlaces(buildPlace("Buchhorn", { id: "1" }));

    await storePlaces(buildPlace("Friedrichshafen", { id: "1" }));

    expect(await searchPlaces("buch")).toEqual([]);
  });

  it.each(["%", "_", "K%z"])("does not treat %s as a wildcard", async (query) => {
    await storePlaces(buildPlace("Konstanz"));

    expect(await searchPlaces(query)).toEqual([]);
  });

  it.each(["", "\0", "a".repeat(201)])("refuses invalid query %#", async (query) => {
    expect(await searchPlaces(query)).toMatchObject({ code: "invalid_input" });
  });
});
