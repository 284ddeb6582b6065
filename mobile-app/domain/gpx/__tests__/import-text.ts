import { importGpx } from "../import-gpx";

export function importText(text, options = {}) {
  return importGpx(
    { byteCount: text.length, readText: async () => text },
    { getFallbackName: (tripNumber) => `Trip ${tripNumber}`, ...options },
  );
}
