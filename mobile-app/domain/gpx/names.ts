import { LIMITS } from "@leeway/contract/limits";

/** Control characters, unpaired surrogates and the two non-characters that XML forbids. */
const UNPRINTABLE_CHARACTERS = /[\p{Cc}\p{Cs}\ufffe\uffff]/gu;
/** Characters that a file system reserves, or that have a meaning in a file URI. */
const UNSAFE_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%[\]{}^`]/g;
const FALLBACK_FILE_NAME = "Leeway";

/** One line within the name limit, which both XML and the API accept. Empty if nothing printable is left. */
export function normalizeName(name: string): string {
  const singleLine = name.replace(UNPRINTABLE_CHARACTERS, " ").replace(/\s+/g, " ").trim();
  // The cut may leave half of a surrogate pair.
  return singleLine.slice(0, LIMITS.nameLength).replace(UNPRINTABLE_CHARACTERS, "").trimEnd();
}

/** Shortens `name` where the result would exceed the name limit. */
export function appendNameSuffix(name: string, suffix: string): string {
  return normalizeName(name.slice(0, LIMITS.nameLength - suffix.length)) + suffix;
}

export function getGpxFileName(name: string): string {
  const baseName = normalizeName(name.replace(UNSAFE_FILE_NAME_CHARACTERS, " ")).replace(
    /^[. ]+|[. ]+$/g,
    "",
  );
  return `${baseName || FALLBACK_FILE_NAME}.gpx`;
}
