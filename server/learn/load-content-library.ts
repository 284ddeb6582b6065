import type { ContentLibrary } from "./content-library";

export function loadContentLibrary(): ContentLibrary {
  return {};
}
