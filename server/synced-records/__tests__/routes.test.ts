import { LIMITS } from "@leeway/contract/limits";
import { expect, it } from "vitest";
import { buildTrip } from "../../../dev/testing/records";
import { describeApi } from "../../../dev/testing/test-api";

const EARLIER = "2026-05-01T10:00:00.000Z";

describeApi("synced records", (api) => {
  async function signInWithTrip() {
    const owner = await api.signIn();
    const trip = buildTrip();
    const path = `/trips/${trip.id}`;
    await owner.request("PUT", path, trip);
    const listTrips = async () => (await owner.request("GET", "/trips")).body;
    return { owner, trip, path, listTrips };
  }

  it("stores a repeated write once", async () => {
    const { owner, trip, path, listTrips } = await signInWithTrip();

    await owner.request("PUT", path, trip);

    expect(await listTrips()).toEqual([trip]);
  });

  it("ignores an older write", async () => {
    const { owner, trip, path, listTrips } = await signInWithTrip();

    await owner.request("PUT", path, { ...trip, name: "Outdated", updatedAt: EARLIER });

    expect(await listTrips()).toEqual([trip]);
  });

  it("ignores an older deletion", async () => {
    const { owner, trip, path, listTrips } = await signInWithTrip();

    await owner.request("DELETE", `${path}?updatedAt=${EARLIER}`);

    expect(await listTrips()).toEqual([trip]);
  });

  it("does not restore a deleted record from an older write", async () => {
    const { owner, trip, path, listTrips } = await signInWithTrip();
    await owner.request("DELETE", path);

    await owner.request("PUT", path, trip);

    expect(await listTrips()).toEqual([]);
  });

  it("answers 304 while the list is unchanged", async () => {
    const { owner } = await signInWithTrip();
    const headers = { "if-none-match": (await owner.request("GET", "/trips")).headers.get("etag") };

    expect((await api.request("GET", "/trips", { token: owner.token, headers })).status).toBe(304);
  });

  it("changes the ETag after a write", async () => {
    const { owner, path } = await signInWithTrip();
    const etag = (await owner.request("GET", "/trips")).headers.get("etag");

    await owner.request("DELETE", path);

    expect((await owner.request("GET", "/trips")).headers.get("etag")).not.toBe(etag);
  });

  it("hides a record from another user", async () => {
    await signInWithTrip();

    expect((await (await api.signIn("other@example.com")).request("GET", "/trips")).body).toEqual([]);
  });

  it.each(["PUT", "DELETE"])("refuses %s on another user's id and keeps the record", async (method) => {
    const { trip, path, listTrips } = await signInWithTrip();
    const otherUser = await api.signIn("other@example.com");

    const { status } = await otherUser.request(method, path, {
      ...trip,
      updatedAt: new Date().toISOString(),
    });

    expect(status).toBe(404);
    expect(await listTrips()).toEqual([trip]);
  });

  it("names the limit when the collection is full", async () => {
    const owner = await api.signIn();
    const putTrip = (trip) => owner.request("PUT", `/trips/${trip.id}`, trip);
    for (let index = 0; index < LIMITS.trips; index++) await putTrip(buildTrip());

    expect((await putTrip(buildTrip())).body.message).toBe("You can keep up to 500 trips. Delete one first.");
  });
});
