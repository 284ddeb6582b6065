import { createHash, randomBytes, randomUUID } from "node:crypto";
import { LIMITS } from "@leeway/contract/limits";
import { expect, it } from "vitest";
import { seedFirmware } from "../../../dev/seed/seed-firmware";
import { describeApi } from "../../../dev/testing/test-api";
import { publishFirmware } from "../publish-firmware";

const UPLOAD = {
  target: "control",
  version: "2.9.0",
  models: ["Leeway 6"],
  releaseNotes: "Smoother throttle response.",
  image: Buffer.from("image"),
};

describeApi("firmware", (api) => {
  const publishUpload = (overrides = {}) =>
    publishFirmware(api.repositories.firmware, { ...UPLOAD, ...overrides });
  const requestAsOwner = async (path) => (await api.signIn()).request("GET", path);

  async function listLatestVersions() {
    const { body } = await requestAsOwner("/firmware/latest?model=Leeway%206");
    return body.map(({ target, version }) => `${target} ${version}`);
  }

  it("offers the numerically latest version of each target", async () => {
    await publishUpload({ version: "2.10.0" });
    await publishUpload({ version: "2.9.0" });
    await publishUpload({ target: "module", version: "1.2.0" });

    expect(await listLatestVersions()).toEqual(["control 2.10.0", "module 1.2.0"]);
  });

  it("does not offer another model's image", async () => {
    await publishUpload({ version: "2.9.0" });
    await publishUpload({ version: "3.0.0", models: ["Leeway 11"] });

    expect(await listLatestVersions()).toEqual(["control 2.9.0"]);
  });

  it("offers nothing before a release is published", async () => {
    expect(await listLatestVersions()).toEqual([]);
  });

  it("refuses a model that is not in the catalog", async () => {
    expect((await requestAsOwner("/firmware/latest?model=Leeway%207")).status).toBe(400);
  });

  it("serves an image of the maximum size with the published checksum", async () => {
    const { id, sha256 } = await publishUpload({ image: randomBytes(LIMITS.firmwareImageBytes) });

    const { response } = await requestAsOwner(`/firmware/images/${id}`);

    expect(
      createHash("sha256")
        .update(await response.bytes())
        .digest("hex"),
    ).toBe(sha256);
  });

  it("answers an unknown image id with 404", async () => {
    expect((await requestAsOwner(`/firmware/images/${randomUUID()}`)).status).toBe(404);
  });

  it("refuses to replace the image of a published version", async () => {
    await publishUpload();

    await expect(publishUpload({ image: Buffer.from("other") })).rejects.toThrow("already published");
  });

  it("accepts the same version with another image for another model", async () => {
    await publishUpload();

    await publishUpload({ models: ["Leeway 3"], image: Buffer.from("other") });

    expect(await api.repositories.firmware.list()).toHaveLength(2);
  });

  it.each([
    ["an unknown target", { target: "battery" }, "target"],
    ["a version with two parts", { version: "2.9" }, "version"],
    ["an unknown model", { models: ["Leeway 7"] }, "models"],
    ["empty release notes", { releaseNotes: " " }, "releaseNotes"],
    ["an empty image", { image: Buffer.alloc(0) }, "0 bytes"],
    ["an oversized image", { image: Buffer.alloc(LIMITS.firmwareImageBytes + 1) }, "16 MB"],
    ["a checksum mismatch", { expectedSha256: "00" }, "expected 00"],
  ])("refuses %s", async (_, overrides, expectedMessage) => {
    await expect(publishUpload(overrides)).rejects.toThrow(expectedMessage);
  });

  it("seeds one release per target, however often the seed runs", async () => {
    await seedFirmware(api.repositories);
    await seedFirmware(api.repositories);

    expect(await api.repositories.firmware.list()).toHaveLength(2);
  });
});
