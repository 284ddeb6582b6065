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

  async function readEtag(owner) {
    return (await owner.request("GET", "/trips")).headers.get("etag");
  }

  function requestChanges({ token }, etag) {
    return api.request("GET", "/trips", { token, headers: { "if-none-match": etag, "a-im": "changes" } });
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
    const headers = { "if-none-match": await readEtag(owner) };

    expect((await api.request("GET", "/trips", { token: owner.token, headers })).status).toBe(304);
  });

  it("changes the ETag after a write", async () => {
    const { owner, path } = await signInWithTrip();
    const etag = await readEtag(owner);

    await owner.request("DELETE", path);

    expect(await readEtag(owner)).not.toBe(etag);
  });

  it("sends only the changes since an ETag to a client that accepts them", async () => {
    const { owner, trip, path } = await signInWithTrip();
    const [unchangedTrip, addedTrip] = [buildTrip(), buildTrip()];
    await owner.request("PUT", `/trips/${unchangedTrip.id}`, unchangedTrip);
    const etag = await readEtag(owner);

    await owner.request("DELETE", path);
    await owner.request("PUT", `/trips/${addedTrip.id}`, addedTrip);

    expect(await requestChanges(owner, etag)).toMatchObject({
      status: 226,
      body: { records: [addedTrip], deletedIds: [trip.id] },
    });
  });

  it("reports the winning version as a change after a superseded write", async () => {
    const { owner, trip, path } = await signInWithTrip();
    const etag = await readEtag(owner);

    await owner.request("PUT", path, { ...trip, name: "Outdated", updatedAt: EARLIER });

    expect((await requestChanges(owner, etag)).body.records).toEqual([trip]);
  });

  it("sends the whole list for an outdated ETag to any other client", async () => {
    const { owner, trip } = await signInWithTrip();
    const headers = { "if-none-match": 'W/"0"' };

    expect((await api.request("GET", "/trips", { token: owner.token, headers })).body).toEqual([trip]);
  });

  it.each([
    ["that is ahead of the database", 'W/"999999999999999"'],
    ["in another format", '"abc"'],
  ])("sends the whole list for an ETag %s", async (_, etag) => {
    const { owner, trip } = await signInWithTrip();

    expect((await requestChanges(owner, etag)).body).toEqual([trip]);
  });

  it("stores an upper-case id in lower case", async () => {
    const owner = await api.signIn();
    const trip = buildTrip();
    const id = trip.id.toUpperCase();

    await owner.request("PUT", `/trips/${id}`, { ...trip, id });

    expect((await owner.request("GET", "/trips")).body).toEqual([trip]);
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
