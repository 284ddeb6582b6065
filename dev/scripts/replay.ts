import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { replayFile } from "../simulation/replay-file";

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error("Usage: npm run replay -- <file>...");
  process.exitCode = 2;
}

for (const path of paths) {
  try {
    // npm runs scripts in the project root; INIT_CWD is the directory that the command was typed in.
    const text = readFileSync(resolve(process.env.INIT_CWD ?? ".", path), "utf8");
    console.log(JSON.stringify(replayFile(text)));
  } catch (error) {
    console.error(`Cannot replay ${path}: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
    break;
  }
}
