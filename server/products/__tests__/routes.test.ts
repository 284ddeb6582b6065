import { randomUUID } from "node:crypto";
import { LIMITS } from "@leeway/contract/limits";
import { expect, it } from "vitest";
import { describeApi } from "../../../dev/testing/test-api";

const OUTBOARD = { model: "Leeway 6", serial: "AB12CD34" };

describeApi("products", (api) => {
  it("fills in the catalog values", async () => {
    const owner = await api.signIn();

    await owner.request("POST", "/products", OUTBOARD);

    expect((await owner.request("GET", "/products")).body).toMatchObject([
      { ...OUTBOARD, kind: "outboard", nominalKW: 6, batteryCapacityKWh: 5.4 },
    ]);
  });

  it("answers another spelling of an added serial with 409", async () => {
    const owner = await api.signIn();
    await owner.request("POST", "/products", OUTBOARD);

    const response = await owner.request("POST", "/products", { ...OUTBOARD, serial: "ab12-cd 34" });

    expect(response).toMatchObject({ status: 409, body: { message: "Already added" } });
  });

  it("adds a serial once under concurrent requests", async () => {
    const owner = await api.signIn();

    await Promise.all(Array.from({ length: 5 }, () => owner.request("POST", "/products", OUTBOARD)));

    expect((await owner.request("GET", "/products")).body).toHaveLength(1);
  });

  it("accepts a repeated request with the same id", async () => {
    const owner = await api.signIn();
    const product = { ...OUTBOARD, id: randomUUID() };
    await owner.request("POST", "/products", product);

    expect((await owner.request("POST", "/products", product)).status).toBe(201);
  });

  it("accepts a serial that another user has added", async () => {
    await (await api.signIn("seller@example.com")).request("POST", "/products", OUTBOARD);

    expect((await (await api.signIn()).request("POST", "/products", OUTBOARD)).status).toBe(201);
  });

  it("accepts the serial of a deleted product", async () => {
    const owner = await api.signIn();
    const { body } = await owner.request("POST", "/products", OUTBOARD);
    await owner.request("DELETE", `/products/${body.id}`);

    expect((await owner.request("POST", "/products", OUTBOARD)).status).toBe(201);
  });

  it("does not restore a deleted product from a repeated request", async () => {
    const owner = await api.signIn();
    const product = { ...OUTBOARD, id: randomUUID() };
    await owner.request("POST", "/products", product);
    await owner.request("DELETE", `/products/${product.id}`);

    await owner.request("POST", "/products", product);

    expect((await owner.request("GET", "/products")).body).toEqual([]);
  });

  it("names the rule for an invalid serial", async () => {
    const { body } = await (await api.signIn()).request("POST", "/products", { ...OUTBOARD, serial: "AB1" });

    expect(body.message).toBe("A serial number has 8 to 12 letters and digits.");
  });

  it("holds the limit against concurrent requests, and names it", async () => {
    const owner = await api.signIn();
    const serials = Array.from({ length: LIMITS.products + 5 }, (_, index) => `SERIAL${1000 + index}`);

    const responses = await Promise.all(
      serials.map((serial) => owner.request("POST", "/products", { model: "Leeway 6", serial })),
    );

    expect(responses.filter(({ status }) => status !== 201).map(({ body }) => body.message)).toEqual(
      Array(5).fill("You can keep up to 100 products. Delete one first."),
    );
  });
});
