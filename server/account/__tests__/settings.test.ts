import { expect, it } from "vitest";
import { describeApi } from "../../../dev/testing/test-api";

const EARLIER = "2026-06-01T10:00:00.000Z";
const LATER = "2026-06-01T11:00:00.000Z";

describeApi("account settings", (api) => {
  it("keeps the later of two writes to one field", async () => {
    const owner = await api.signIn();
    await owner.request("PATCH", "/account", { units: "nautical", updatedAt: LATER });

    const { body } = await owner.request("PATCH", "/account", { units: "imperial", updatedAt: EARLIER });

    expect(body.units).toBe("nautical");
  });

  it("keeps an earlier write to another field", async () => {
    const owner = await api.signIn();
    await owner.request("PATCH", "/account", { units: "nautical", updatedAt: LATER });

    const { body } = await owner.request("PATCH", "/account", { displayName: "Skipper", updatedAt: EARLIER });

    expect(body).toMatchObject({ units: "nautical", displayName: "Skipper" });
  });
});
