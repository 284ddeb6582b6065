import { Command } from "commander";
import { runWithDatabase } from "../database/run-with-database";
import { parseDealerCsv } from "../dealers/parse-dealer-csv";
import { parseGeoNames, parseRegionNames } from "../places/parse-geonames";
import { parsePoiGeoJson } from "../pois/parse-poi-geojson";
import type { Repositories } from "../repositories";
import { parseOpenMeteo } from "../weather/parse-open-meteo";
import type { StoredForecast } from "../weather/repository";
import { formatSkippedCounts, importRecords, type RecordSource, type SkippedRecord } from "./import-records";
import type { ImportTarget } from "./import-target";
import { readJson, readLines, readText } from "./read-file";

interface CommandOptions {
  replace?: boolean;
}

function createImportCommand(name: string, description: string): Command {
  return new Command(name)
    .description(description)
    .option("--replace", "also delete the stored records that the input lacks");
}

function runImport<T extends { id: string }>(
  selectTarget: (repositories: Repositories) => ImportTarget<T>,
  source: RecordSource<T>,
  { replace }: CommandOptions,
): Promise<void> {
  return runWithDatabase(async (repositories) => {
    const summary = await importRecords(selectTarget(repositories), source, {
      mode: replace ? "replace" : "merge",
      onProgress: (importedCount) => console.log(`Written so far: ${importedCount}`),
    });
    const { importedCount, countAfter, countBefore, skippedCounts } = summary;
    for (const line of formatSkippedCounts(skippedCounts)) console.log(line);
    console.log(`Imported ${importedCount}. The database now holds ${countAfter}; it held ${countBefore}.`);
  });
}

async function* readForecasts(paths: string[]): AsyncGenerator<StoredForecast | SkippedRecord> {
  for (const path of paths) yield* parseOpenMeteo(await readJson(path), path);
}

export function createImportCommands(): Command[] {
  return [
    createImportCommand("import-dealers", "merge dealers from a CSV file")
      .argument("<file>", "columns id, name, lat, lon, phone, email, address")
      .action(async (path: string, options: CommandOptions) =>
        runImport(({ dealers }) => dealers, parseDealerCsv(await readText(path), path), options),
      ),

    createImportCommand("import-places", "merge places from a GeoNames dump")
      .argument("<file>", "an unpacked dump, such as cities500.txt")
      .option("--regions <file>", "admin1CodesASCII.txt, for the names of regions")
      .action(async (path: string, options: CommandOptions & { regions?: string }) => {
        const { regions } = options;
        const regionNames = regions ? parseRegionNames(await readText(regions), regions) : new Map();
        await runImport(({ places }) => places, parseGeoNames(readLines(path), path, regionNames), options);
      }),

    createImportCommand("import-pois", "merge restaurants and ramps from GeoJSON")
      .argument("<file>", "features with OpenStreetMap tags")
      .action(async (path: string, options: CommandOptions) =>
        runImport(({ pois }) => pois, parsePoiGeoJson(await readJson(path), path), options),
      ),

    createImportCommand("import-forecast", "merge forecasts in the Open-Meteo format")
      .argument("<file...>", "hourly JSON of one location or an array of locations")
      .action((paths: string[], options: CommandOptions) =>
        runImport(({ forecasts }) => forecasts, readForecasts(paths), options),
      ),
  ];
}
