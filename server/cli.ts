import { Command } from "commander";
import { runWithDatabase } from "./database/run-with-database";
import { exitWithError } from "./exit-with-error";
import { createPublishFirmwareCommand } from "./firmware/publish-command";
import { createImportCommands } from "./imports/import-commands";

const program = new Command("npm run admin --").description("Operator commands. They need DATABASE_URL.");

program
  .command("migrate")
  .description("apply pending migrations")
  .action(() => runWithDatabase(async () => console.log("The database is up to date.")));

for (const command of createImportCommands()) program.addCommand(command);
program.addCommand(createPublishFirmwareCommand());

program.parseAsync().catch(exitWithError);
