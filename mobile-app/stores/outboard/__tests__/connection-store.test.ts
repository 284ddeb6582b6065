import { beforeEach, expect, it, vi } from "vitest";
import { SIMULATED_MODULES } from "../../../../dev/fakes/module-simulator/module-simulator";
import { FIRST_FRAME_DELAY_MS, launchConnectedPhone } from "../../../../dev/testing/connected-phone";

const getStatus = ({ stores }) => stores.connection.getState().status;

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

it("stays connected until 5 s have passed without a frame", async () => {
  const phone = await launchConnectedPhone();
  phone.simulator.stopFrames();

  await vi.advanceTimersByTimeAsync(4_999);
  expect(getStatus(phone)).toBe("connected");
  await vi.advanceTimersByTimeAsync(1);
  expect(getStatus(phone)).toBe("retrying");
});

it("does not count unparsable frames as contact", async () => {
  const phone = await launchConnectedPhone();
  phone.simulator.stopFrames();

  for (let second = 0; second < 5; second++) {
    phone.simulator.notifyPacket(new TextEncoder().encode('{"soc":}'));
    await vi.advanceTimersByTimeAsync(1_000);
  }

  expect(getStatus(phone)).toBe("retrying");
});

it("retries every 3 s for a minute, then stops", async () => {
  const phone = await launchConnectedPhone();
  const connect = vi.spyOn(phone.ports.moduleLink, "connect").mockRejectedValue(new Error("refused"));
  phone.simulator.dropConnection();

  await vi.advanceTimersByTimeAsync(300_000);

  expect(connect).toHaveBeenCalledTimes(20);
  expect(getStatus(phone)).toBe("disconnected");
});

it("delivers each frame once after the fifth reconnection", async () => {
  const phone = await launchConnectedPhone();
  for (let index = 0; index < 5; index++) {
    phone.simulator.dropConnection();
    await vi.advanceTimersByTimeAsync(FIRST_FRAME_DELAY_MS);
  }
  const listener = vi.fn();
  phone.stores.connection.onSample(listener);

  await vi.advanceTimersByTimeAsync(10_000);

  expect(listener).toHaveBeenCalledTimes(10);
});

it("is not connected when the app resumes after its timers were suspended", async () => {
  const phone = await launchConnectedPhone();
  phone.setInBackground(true);
  vi.setSystemTime(Date.now() + 600_000);

  phone.setInBackground(false);

  expect(getStatus(phone)).toBe("retrying");
});

it("reconnects on return to the foreground", async () => {
  const phone = await launchConnectedPhone();
  phone.setInBackground(true);
  phone.simulator.setInRange(false);
  await vi.advanceTimersByTimeAsync(120_000);
  phone.simulator.setInRange(true);

  phone.setInBackground(false);
  await vi.advanceTimersByTimeAsync(FIRST_FRAME_DELAY_MS);

  expect(getStatus(phone)).toBe("connected");
});

it("reconnects when Bluetooth is switched on again", async () => {
  const phone = await launchConnectedPhone();
  phone.simulator.setBluetoothState("poweredOff");
  await vi.advanceTimersByTimeAsync(1_000);

  phone.simulator.setBluetoothState("ready");
  await vi.advanceTimersByTimeAsync(FIRST_FRAME_DELAY_MS);

  expect(getStatus(phone)).toBe("connected");
});

it("stops retrying when the module has revoked this phone", async () => {
  const { simulator, stores } = await launchConnectedPhone();
  simulator.clearPairings();

  simulator.dropConnection();
  await vi.advanceTimersByTimeAsync(1_000);

  expect(stores.connection.getState()).toEqual({ status: "disconnected", blocker: "notPaired" });
});

it("shows nothing of the first outboard after switching to a second", async () => {
  const phone = await launchConnectedPhone({ soc: 74, thr: 42, kw: 2, alm: ["B12"] });

  await phone.addPairedOutboard({ serial: "SECOND01", module: SIMULATED_MODULES[1] });

  expect(phone.stores.telemetry.getState()).toMatchObject({
    readings: { socPct: null },
    estimate: { rangeKm: null },
    history: [],
  });
  expect(phone.stores.alarms.getState().active).toEqual([]);
});

it("returns to the first outboard after a failed pairing", async () => {
  const phone = await launchConnectedPhone();
  const { id } = phone.stores.products.add("Leeway 3", "SECOND01");

  const pairing = phone.stores.connection
    .pair(id, SIMULATED_MODULES[1], "000000")
    .catch((error) => error.reason);
  await vi.advanceTimersByTimeAsync(2 * FIRST_FRAME_DELAY_MS);

  expect(await pairing).toBe("wrongCode");
  expect(getStatus(phone)).toBe("connected");
});

it("connects to a module whose version has another form, and stores no version", async () => {
  const phone = await launchConnectedPhone();
  phone.simulator.setVersions({ controlFw: "2.4-beta" });

  phone.simulator.dropConnection();
  await vi.advanceTimersByTimeAsync(FIRST_FRAME_DELAY_MS);

  expect(getStatus(phone)).toBe("connected");
  expect(phone.stores.products.getState().get(phone.outboard.id).controlFw).toBeNull();
});

it("unpairs out of Bluetooth range", async () => {
  const { simulator, stores, outboard } = await launchConnectedPhone();
  simulator.setInRange(false);

  await stores.connection.unpair(outboard.id);

  expect(stores.pairings.getState().activeOutboard).toBeNull();
});

it("disconnects at sign-out", async () => {
  const { simulator, stores } = await launchConnectedPhone();

  await stores.session.signOut();

  expect(simulator.isConnected()).toBe(false);
});

it("keeps the last battery level across a restart", async () => {
  const phone = await launchConnectedPhone({ soc: 61 });

  const { stores } = await phone.restart();

  expect(stores.telemetry.getState().readings.socPct).toBe(61);
});

it("delivers no frame of the first outboard when the selection changes during its attempt", async () => {
  const phone = await launchConnectedPhone();
  const second = await phone.addPairedOutboard({ serial: "SECOND01", module: SIMULATED_MODULES[1] });
  const productIds = new Set();
  phone.stores.connection.onSample(({ productId }) => productIds.add(productId));
  phone.stores.pairings.select(phone.outboard.id);
  await vi.advanceTimersByTimeAsync(50);

  phone.stores.pairings.select(second.id);
  await vi.advanceTimersByTimeAsync(5_000);

  expect([...productIds]).toEqual([second.id]);
});

function startPairing({ stores }, productId) {
  const module = SIMULATED_MODULES[1];
  return stores.connection.pair(productId, module, module.code).then(
    () => "paired",
    () => "failed",
  );
}

it("completes a pairing that replaces a pending one", async () => {
  const phone = await launchConnectedPhone();
  const { id } = phone.stores.products.add("Leeway 3", "SECOND01");

  const pairings = [startPairing(phone, id), startPairing(phone, id)];
  await vi.advanceTimersByTimeAsync(FIRST_FRAME_DELAY_MS);

  expect(await Promise.all(pairings)).toEqual(["failed", "paired"]);
});

it("keeps nothing of a pairing that ends after sign-out", async () => {
  const phone = await launchConnectedPhone();
  void startPairing(phone, phone.stores.products.add("Leeway 3", "SECOND01").id);

  await phone.stores.session.signOut();
  await vi.advanceTimersByTimeAsync(FIRST_FRAME_DELAY_MS);

  expect([...phone.storage.entries.keys()].filter((key) => key.startsWith("guest/"))).toEqual([]);
  expect(phone.simulator.isConnected()).toBe(false);
});
