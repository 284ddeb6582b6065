import { expect, it } from "vitest";
import { buildDealer } from "../../../dev/testing/geographic-records";
import { describeApi } from "../../../dev/testing/test-api";

describeApi("importBatches", (api) => {
  const importBatches = (batches, mode) => api.repositories.dealers.importBatches(batches, mode);
  const listNames = async () =>
    (await api.repositories.dealers.listNearest({ lat: 0, lon: 0 }, 10)).map(({ name }) => name).sort();

  it("overwrites by id and keeps the other records when it merges", async () => {
    await importBatches([[buildDealer("1"), buildDealer("2")]], "merge");

    await importBatches([[buildDealer("2", { name: "Renamed" })]], "merge");

    expect(await listNames()).toEqual(["Dealer 1", "Renamed"]);
  });

  it("deletes the other records when it replaces", async () => {
    await importBatches([[buildDealer("1")]], "merge");

    await importBatches([[buildDealer("2")], [buildDealer("3")]], "replace");

    expect(await listNames()).toEqual(["Dealer 2", "Dealer 3"]);
  });

  it("counts the stored records before and after", async () => {
    await importBatches([[buildDealer("1")]], "merge");

    const counts = await importBatches([[buildDealer("1"), buildDealer("2")]], "merge");

    expect(counts).toEqual({ countBefore: 1, countAfter: 2 });
  });

  it("changes nothing when a later batch throws", async () => {
    await importBatches([[buildDealer("1")]], "merge");
    function* generateBatches() {
      yield [buildDealer("2")];
      throw new Error("invalid record");
    }

    await expect(importBatches(generateBatches(), "replace")).rejects.toThrow("invalid record");

    expect(await listNames()).toEqual(["Dealer 1"]);
  });
});
