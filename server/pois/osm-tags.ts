import type { Poi } from "@leeway/contract/pois";

export type Tags = Record<string, unknown>;

type ImportedKind = "restaurant" | "ramp";

const DEFAULT_NAMES: Record<ImportedKind, string> = { restaurant: "Restaurant", ramp: "Launch ramp" };

/** The value of the first of `keys` that has one, else an empty string. */
function getTag(tags: Tags, ...keys: string[]): string {
  const values = keys.map((key) => tags[key]).filter((value) => ["string", "number"].includes(typeof value));
  return values.map((value) => String(value).trim()).find(Boolean) ?? "";
}

/** A tag separates several values with semicolons. */
function getTagValues(tags: Tags, ...keys: string[]): string[] {
  return getTag(tags, ...keys)
    .split(";")
    .map((value) => value.trim());
}

export function getPoiKind(tags: Tags): ImportedKind | undefined {
  if (getTagValues(tags, "amenity").includes("restaurant")) return "restaurant";
  const isSlipway = ["leisure", "seamark:small_craft_facility:category"].some((key) =>
    getTagValues(tags, key).includes("slipway"),
  );
  return isSlipway ? "ramp" : undefined;
}

export function isClosedToPublic(tags: Tags): boolean {
  return ["private", "no"].includes(getTag(tags, "access"));
}

function formatAddress(tags: Tags): string {
  const joinTags = (...keys: string[]): string =>
    keys
      .map((key) => getTag(tags, key))
      .join(" ")
      .trim();
  const parts = [joinTags("addr:street", "addr:housenumber"), joinTags("addr:postcode", "addr:city")];
  return getTag(tags, "addr:full") || parts.filter(Boolean).join(", ");
}

/** The app opens this URL, so any scheme other than http and https is dropped. */
function getWebsite(tags: Tags): string {
  const [website = ""] = getTagValues(tags, "website", "contact:website");
  const url = website.includes(":") ? website : `https://${website}`;
  return /^https?:\/\//i.test(url) && URL.canParse(url) ? url : "";
}

function formatCuisine(tags: Tags): string {
  const cuisine = getTagValues(tags, "cuisine").join(", ").replaceAll("_", " ");
  return cuisine.replace(/^./u, (letter) => letter.toUpperCase());
}

export function getPoiDetails(tags: Tags, kind: ImportedKind): Omit<Poi, "id" | "lat" | "lon"> {
  const fee = getTag(tags, "fee");
  return {
    kind,
    name: getTag(tags, "name", "seamark:name", "name:en") || DEFAULT_NAMES[kind],
    address: formatAddress(tags),
    phone: getTagValues(tags, "phone", "contact:phone")[0] ?? "",
    website: getWebsite(tags),
    openingHours: getTag(tags, "opening_hours"),
    cuisine: formatCuisine(tags),
    hasFee: ["", "unknown"].includes(fee) ? null : fee !== "no",
    dealerId: null,
  };
}
