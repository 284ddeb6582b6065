import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const BUNDLE_DIRECTORY = fileURLToPath(new URL("../../mobile-app/dist/_expo/static/js", import.meta.url));

export interface ProductionBundle {
  platform: string;
  byteCount: number;
  /** Relative to the repository, with a leading slash. */
  sourcePaths: string[];
}

/** Reads what `npm run build` wrote. */
export function readProductionBundles(): ProductionBundle[] {
  return ["ios", "android"].map((platform) => {
    const directory = join(BUNDLE_DIRECTORY, platform);
    const fileName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
    if (!fileName) throw new Error(`${directory} holds no Hermes bundle`);
    const path = join(directory, fileName);
    const sourcePaths = JSON.parse(readFileSync(`${path}.map`, "utf8")).sources;
    return { platform, byteCount: statSync(path).size, sourcePaths };
  });
}
