import { readFile, stat } from "node:fs/promises";
import { Command } from "commander";
import { runWithDatabase } from "../database/run-with-database";
import { checkImageSize, publishFirmware } from "./publish-firmware";

interface PublishOptions {
  target: string;
  version: string;
  models: string;
  notes: string;
  sha256?: string;
}

async function publishImageFile(imagePath: string, options: PublishOptions): Promise<void> {
  checkImageSize((await stat(imagePath)).size);
  const image = await readFile(imagePath);
  await runWithDatabase(async ({ firmware }) => {
    const { target, version, models, sizeBytes, sha256 } = await publishFirmware(firmware, {
      target: options.target,
      version: options.version,
      models: options.models.split(",").map((model) => model.trim()),
      releaseNotes: options.notes,
      expectedSha256: options.sha256,
      image,
    });
    console.log(
      `Published ${target} ${version} for ${models.join(", ")}: ${sizeBytes} bytes, SHA-256 ${sha256}`,
    );
  });
}

export function createPublishFirmwareCommand(): Command {
  return new Command("publish-firmware")
    .description("store a firmware image and offer it to the compatible models")
    .argument("<image>", "the image file")
    .requiredOption("--target <target>", "control or module")
    .requiredOption("--version <version>", "three numbers, such as 2.10.0")
    .requiredOption("--models <models>", 'comma-separated outboard models, such as "Leeway 3,Leeway 6"')
    .requiredOption("--notes <text>", "release notes for the owner, one change per line")
    .option("--sha256 <hex>", "refuse the image unless it has this checksum")
    .action(publishImageFile);
}
