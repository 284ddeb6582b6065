import { Command } from "commander";

export function createPublishFirmwareCommand(): Command {
  return new Command("publish-firmware");
}
