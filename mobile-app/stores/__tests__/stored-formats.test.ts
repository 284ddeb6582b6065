import { beforeEach, describe, expect, it, vi } from "vitest";
import { launchPhone } from "../../../dev/testing/test-phone";
import format1 from "./fixtures/format-1.json";

const listValues = (store) => [...store.getState().values()];

describe.each([["format 1", format1]])(
  "a phone that stored its data in %s",
  (_, { savedAt, entries, files }) => {
    let phone: Awaited<ReturnType<typeof launchPhone>>;

    beforeEach(async () => {
      vi.useFakeTimers({ now: new Date(savedAt) });
      phone = await launchPhone({
        isOnline: false,
        storedEntries: new Map(Object.entries(entries)),
        fileContents: new Map(
          Object.entries(files).map(([path, text]) => [path, new TextEncoder().encode(text)]),
        ),
      });
      await vi.advanceTimersByTimeAsync(1);
      return () => vi.useRealTimers();
    });

    it("finds no value or file unreadable", () => {
      const keys = [...phone.storage.entries.keys(), ...phone.device.fileContents.keys()];

      expect(keys.filter((key) => key.includes("backup"))).toEqual([]);
    });

    it("is still signed in", () => {
      expect(phone.stores.session.getState()).toMatchObject({
        status: "signedIn",
        email: "owner@example.com",
      });
    });

    it("has its account settings", () => {
      expect(phone.stores.account.getState()).toMatchObject({
        units: "nautical",
        preferredDealer: { id: "D-1" },
      });
    });

    it("has its theme", () => {
      expect(phone.stores.theme.getState().isNight).toBe(true);
    });

    it("has its pairing", async () => {
      const { pairings } = phone.stores;

      expect(await pairings.readCredentials(pairings.getState().activeOutboard.id)).toMatchObject({
        bleId: "C4:7C:3E:10:4F:2A",
      });
    });

    it("has its alarms", () => {
      expect(phone.stores.alarms.getState().active).toMatchObject([{ code: "B12" }]);
    });

    it("has its trips", () => {
      expect(
        listValues(phone.stores.trips)
          .map(({ name }) => name)
          .sort(),
      ).toEqual(["Mainau bay", "Saved offline"]);
    });

    it("has its unsaved plan", () => {
      expect(phone.stores.planner.getState().plan.waypoints).toHaveLength(1);
    });

    it("has its unsent write", () => {
      expect(phone.stores.sync.outbox.listEntries()).toMatchObject([
        { method: "PUT", label: "Saved offline" },
      ]);
    });

    it("has its checklist", () => {
      expect(listValues(phone.stores.checklists)).toMatchObject([{ title: "Trailer" }]);
    });

    it("has its checklist run in progress", () => {
      expect(listValues(phone.stores.activeChecklistRuns)[0].checkedItemIds).toHaveLength(1);
    });

    it("has its completed checklist run", () => {
      expect(listValues(phone.stores.checklistHistory)[0].checkedItemIds).toHaveLength(2);
    });

    it("has its logbook", () => {
      const { logbook } = phone.stores;

      expect([...listValues(logbook), ...listValues(logbook.overflow)]).toHaveLength(2);
    });

    it("has its outing in progress", () => {
      expect(phone.stores.recording.getState().outing.summary.returnPoint.coordinate).toMatchObject({
        lat: expect.closeTo(47.69, 2),
      });
    });

    it("has its downloaded article", () => {
      expect(phone.stores.content.saved.getState().articles).toMatchObject([{ id: "pairing" }]);
    });

    it("has its firmware job", () => {
      expect(listValues(phone.stores.firmwareJobs)).toMatchObject([{ toVer: "2.4.0", state: "failed" }]);
    });

    it("has its firmware image", () => {
      expect(phone.stores.firmwareImages.getState()).toHaveLength(1);
    });
  },
);
