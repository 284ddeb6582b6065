import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { expect, it, onTestFinished } from "vitest";
import { setUpTestDatabase } from "../../../dev/testing/test-api";
import { firmwareReleases } from "../tables";

const context = setUpTestDatabase();

async function runPublishCommand(version) {
  const directory = await mkdtemp(join(tmpdir(), "leeway-firmware-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const imagePath = join(directory, "control.bin");
  await writeFile(imagePath, "image");
  const options = [
    "--target",
    "control",
    "--version",
    version,
    "--models",
    "Leeway 3, Leeway 6",
    "--notes",
    "Fixes.",
  ];
  return promisify(execFile)(
    process.execPath,
    ["--import", "tsx", "server/cli.ts", "publish-firmware", imagePath, ...options],
    {
      env: { ...process.env, DATABASE_URL: context.url },
    },
  );
}

it("stores the image file with its options", async () => {
  await runPublishCommand("2.10.0");

  expect(await context.database.select().from(firmwareReleases)).toMatchObject([
    {
      target: "control",
      version: "2.10.0",
      models: ["Leeway 3", "Leeway 6"],
      releaseNotes: "Fixes.",
      image: Buffer.from("image"),
    },
  ]);
});

it("exits with 1 and the reason for an invalid option", async () => {
  await expect(runPublishCommand("latest")).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("Use a version such as 2.10.0."),
  });
});
